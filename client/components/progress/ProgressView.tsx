import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { planChangeDates, ranges, withinRange, type Range } from "@shared/adherence/breakdown";

import { DayGrid } from "./DayGrid";
import { FigureCard } from "./FigureCard";
import { PainChart } from "./PainChart";
import type { PatientRecord } from "./patientRecord";
import { ExerciseTotals, PatientNotes } from "./PeriodLists";
import { ReportButton } from "./ReportButton";
import { WeeklyChart } from "./WeeklyChart";

export function ProgressView({ record }: { record: PatientRecord }) {
  const { plans } = record;
  const { t } = useTranslation();
  const [range, setRange] = useState<Range>("12");
  // The figure and the grid paint first; what lies below them follows.
  const later = useDeferredValue<PatientRecord | null>(record, null);
  const changeDates = useMemo(() => planChangeDates(plans), [plans]);

  const periodParts = useMemo(() => {
    if (!later) return null;
    const period = withinRange(later.progress, range);
    return (
      <>
        <WeeklyChart period={period} changeDates={changeDates} />
        <PainChart period={period} changeDates={changeDates} />
        <PatientNotes record={later} period={period} />
        <ExerciseTotals record={later} period={period} />
        <ReportButton record={later} period={period} changeDates={changeDates} />
      </>
    );
  }, [later, range, changeDates]);

  return (
    <Stack>
      <FigureCard progress={record.progress} timeZone={record.patient.timeZone} />
      <DayGrid record={record} />
      <SegmentedControl
        label={t("progress.range.label")}
        options={ranges.map((value) => ({ value, label: t(`progress.range.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {periodParts}
    </Stack>
  );
}
