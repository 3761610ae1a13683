import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Text, joinFacts } from "@/components/Text";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { addLog, undoLog } from "@/hooks/useCompletions";
import { useFormat } from "@/hooks/useFormat";
import { errorText } from "@/lib/errorText";
import { toast } from "@/lib/overlays";
import type { GridCell, GridRow } from "@shared/adherence/breakdown";
import { isDone } from "@shared/adherence/logs";
import type { Log } from "@shared/api/completions";
import { localDateAt } from "@shared/dates";

import { LogDetails } from "./LogDetails";
import type { PatientRecord } from "./patientRecord";

const painScores = Array.from({ length: 11 }, (_, score) => score);
const showFailure = (error: unknown) => toast.error(errorText(error));

interface DayLogsSheetProps {
  record: PatientRecord;
  row: GridRow;
  cell: GridCell;
  onClose: () => void;
}

/** One exercise's logs of one day, where the therapist can add an entry or take back their own. */
export function DayLogsSheet({
  record: { patient, titleOf },
  row: { item },
  cell,
  onClose,
}: DayLogsSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [painScore, setPainScore] = useState<number | null>(null);
  const canAdd = cell.state === "open" || cell.state === "skipped";

  function add() {
    const fields = { planItemId: item.itemId, localDate: cell.date, painScore };
    addLog(patient.id, fields, patient.name).then(onClose, showFailure);
  }

  function factsOf(log: Log) {
    const isSameDay = localDateAt(log.completedAt, patient.timeZone) === log.localDate;
    return joinFacts([
      t(log.undoneAt ? "progress.logs.undone" : `progress.grid.state.${isDone(log) ? "done" : "skipped"}`),
      log.byTherapist && t("progress.logs.byTherapist"),
      (isSameDay ? format.time : format.dateTime)(log.completedAt, patient.timeZone),
      isDone(log) && cell.state !== "done" && t("progress.logs.notCounted"),
    ]);
  }

  return (
    <Sheet
      title={titleOf(item.exerciseId)}
      onClose={onClose}
      footer={canAdd && <Button icon="check" label={t("progress.logs.add")} onPress={add} />}
    >
      <Text color="secondary">{format.date(cell.date, "full")}</Text>
      {cell.logs.length === 0 && <Text>{t("progress.logs.none")}</Text>}
      {cell.logs.map((log) => (
        <SyncStatus key={log.id} recordId={log.id}>
          <Stack gap="xs">
            <Text variant="label" color={log.undoneAt ? "secondary" : "text"}>
              {factsOf(log)}
            </Text>
            <LogDetails log={log} />
            {log.byTherapist && !log.undoneAt && (
              <Button
                compact
                variant="secondary"
                icon="rotate-ccw"
                label={t("progress.logs.remove")}
                onPress={() => void undoLog(log.id, patient.name).catch(showFailure)}
              />
            )}
          </Stack>
        </SyncStatus>
      ))}
      {canAdd && (
        <Stack gap="xs">
          <Text variant="label">{t("progress.logs.painLabel")}</Text>
          <ChipRow wrap label={t("progress.logs.painLabel")}>
            {painScores.map((score) => (
              <Chip
                key={score}
                label={String(score)}
                selected={score === painScore}
                onPress={() => setPainScore(score === painScore ? null : score)}
              />
            ))}
          </ChipRow>
        </Stack>
      )}
    </Sheet>
  );
}
