import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { PainChart } from "@/components/progress/PainChart";
import { WeeklyChart } from "@/components/progress/WeeklyChart";
import { ErrorState, LoadingState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { MyFigures } from "@/components/today/MyFigures";
import { useMe } from "@/hooks/useAccount";
import { refetchMyDay, useMyPatientId } from "@/hooks/useMyDay";
import { useProgress } from "@/hooks/useProgress";
import { useIsFocused } from "@react-navigation/native";
import { ranges, withinRange, type Range } from "@shared/adherence/breakdown";
import type { Progress } from "@shared/api/progress";

export default function MyProgressScreen() {
  const { t } = useTranslation();
  const [range, setRange] = useState<Range>("12");
  // A tab stays mounted, and working out years of figures behind Today would slow every tick.
  const isFocused = useIsFocused();
  return (
    <Screen title={t("common.nav.MyProgress")} onRefresh={refetchMyDay}>
      {isFocused && <MyProgress range={range} onRange={setRange} />}
    </Screen>
  );
}

interface RangeProps {
  range: Range;
  onRange: (range: Range) => void;
}

function MyProgress(props: RangeProps) {
  const { t } = useTranslation();
  const joinedOn = useMe()?.patient?.joinedOn ?? null;
  const { data, isUnknown } = useProgress({ id: useMyPatientId(), joinedOn });
  if (isUnknown) return <ErrorState onRetry={() => void refetchMyDay()} />;
  if (!data) return <LoadingState />;
  if (data.progress.weeks.length === 0) {
    return (
      <EmptyState
        icon="trending-up"
        title={t("today.mine.empty.title")}
        message={t("today.mine.empty.message")}
      />
    );
  }
  return (
    <>
      <MyFigures progress={data.progress} />
      <Charts progress={data.progress} {...props} />
    </>
  );
}

function Charts({ progress, range, onRange }: RangeProps & { progress: Progress }) {
  const { t } = useTranslation();
  const period = useMemo(() => withinRange(progress, range), [progress, range]);
  return (
    <>
      {progress.weeks.length > 4 && (
        <SegmentedControl
          label={t("progress.range.label")}
          options={ranges.map((value) => ({ value, label: t(`progress.range.${value}`) }))}
          value={range}
          onChange={onRange}
        />
      )}
      <WeeklyChart period={period} title={t("today.mine.weeks")} />
      <PainChart period={period} title={t("today.mine.pain")} />
    </>
  );
}
