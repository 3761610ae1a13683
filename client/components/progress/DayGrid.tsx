import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { SectionTitle } from "@/components/SectionTitle";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { addLog, undoLog } from "@/hooks/useCompletions";
import { useFormat } from "@/hooks/useFormat";
import { errorText } from "@/lib/errorText";
import { haptics } from "@/lib/haptics";
import { toast } from "@/lib/overlays";
import { gridOf, type GridCell, type GridRow } from "@shared/adherence/breakdown";
import { isDone } from "@shared/adherence/logs";
import { addDays, datesBetween } from "@shared/dates";

import { DayLogsSheet } from "./DayLogsSheet";
import { DayMark, NoteDot } from "./DayMark";
import { showExerciseMenu } from "./exerciseMenu";
import { GridHead, GridLine } from "./GridLine";
import { Legend } from "./Legend";
import type { PatientRecord } from "./patientRecord";

const BROAD_FROM = 600;
const states = ["done", "skipped", "open", "unprescribed"] as const;

/** Exercises by days, seven at a time. The first page is the window of the 7-day figure. */
export function DayGrid({ record }: { record: PatientRecord }) {
  const { patient, ledger, logs, titleOf } = record;
  const { today } = record.progress;
  const { t } = useTranslation();
  const format = useFormat();
  const [weeksBack, setWeeksBack] = useState(0);
  const [isEntering, setIsEntering] = useState(false);
  const [isBroad, setIsBroad] = useState(false);
  const [opened, setOpened] = useState<{ itemId: string; date: string } | null>(null);

  const lastDate = addDays(today, -7 * weeksBack);
  const firstDate = addDays(lastDate, -6);
  const rows = useMemo(
    () => gridOf(ledger, logs, addDays(today, -7 * weeksBack)),
    [ledger, logs, today, weeksBack],
  );
  const hasEarlier = [...ledger.values()].some(({ firstDay }) => firstDay < firstDate);
  const openRow = rows.find((row) => row.item.itemId === opened?.itemId);
  const openCell = openRow?.cells.find((cell) => cell.date === opened?.date);

  function pressCell({ item }: GridRow, { date, state, logs }: GridCell) {
    const done = logs.filter(isDone);
    const [only] = done;
    // Anything that a tap could not put back is opened rather than taken back.
    const isPlainTick = done.length === 1 && only?.byTherapist && typeof only.painScore !== "number";
    if (!isEntering || (state !== "open" && !isPlainTick)) return setOpened({ itemId: item.itemId, date });
    haptics.tick();
    const write = only
      ? undoLog(only.id, patient.name)
      : addLog(patient.id, { planItemId: item.itemId, localDate: date }, patient.name);
    write.catch((error: unknown) => toast.error(errorText(error)));
  }

  return (
    <Card
      flush
      testID="day-grid"
      onLayout={({ nativeEvent }) => setIsBroad(nativeEvent.layout.width >= BROAD_FROM)}
    >
      <Stack row gap="xs" style={styles.top}>
        <Stack grow gap="xs">
          <SectionTitle title={t("progress.grid.title")} />
          <Text variant="detail" color="secondary">
            {`${format.date(firstDate, "short")} – ${format.date(lastDate)}`}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-left"
          label={t("progress.grid.earlier")}
          disabled={!hasEarlier}
          onPress={() => setWeeksBack(weeksBack + 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t("progress.grid.later")}
          disabled={weeksBack === 0}
          onPress={() => setWeeksBack(weeksBack - 1)}
        />
      </Stack>
      {rows.length > 0 && (
        <GridHead dates={datesBetween(firstDate, lastDate)} today={today} isBroad={isBroad} />
      )}
      {rows.map((row) => (
        <GridLine
          key={row.item.itemId}
          row={row}
          title={titleOf(row.item.exerciseId)}
          isBroad={isBroad}
          onPressTitle={() => showExerciseMenu(titleOf(row.item.exerciseId), patient.id, row)}
          onPressCell={pressCell}
        />
      ))}
      <Stack style={styles.bottom}>
        {rows.length === 0 ? (
          <Text color="secondary">{t("progress.grid.empty")}</Text>
        ) : (
          <>
            <Legend
              entries={[
                ...states.map((state) => ({
                  symbol: <DayMark small state={state} />,
                  label: t(`progress.grid.state.${state}`),
                })),
                logs.some((log) => log.byTherapist) && {
                  symbol: <DayMark small state="done" byTherapist />,
                  label: t("progress.logs.byTherapist"),
                },
                { symbol: <NoteDot />, label: t("progress.grid.hasNote") },
              ]}
            />
            <Button
              compact
              variant={isEntering ? "primary" : "secondary"}
              icon={isEntering ? "check" : "edit-2"}
              label={t(isEntering ? "progress.grid.stopPaper" : "progress.grid.enterPaper")}
              onPress={() => setIsEntering(!isEntering)}
            />
            {isEntering && <Notice message={t("progress.grid.paperHint")} />}
          </>
        )}
      </Stack>
      {openRow && openCell && (
        <DayLogsSheet record={record} row={openRow} cell={openCell} onClose={() => setOpened(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingLeft: space.lg, paddingTop: space.sm, paddingRight: space.sm, paddingBottom: space.md },
  bottom: { padding: space.lg, paddingTop: space.md },
});
