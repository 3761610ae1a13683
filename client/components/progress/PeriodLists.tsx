import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { PagedCard } from "@/components/PagedCard";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { exerciseTotals, notesOf, type Period } from "@shared/adherence/breakdown";
import { appliesOn } from "@shared/plans/schedule";

import { showExerciseMenu } from "./exerciseMenu";
import { LogDetails } from "./LogDetails";

import type { PatientRecord } from "./patientRecord";

interface PeriodListProps {
  record: PatientRecord;
  period: Period;
}

export function ExerciseTotals({ record: { patient, ledger, logs, titleOf }, period }: PeriodListProps) {
  const { t } = useTranslation();
  const totals = useMemo(() => exerciseTotals(ledger, logs, period), [ledger, logs, period]);
  return (
    <PagedCard
      testID="exercise-totals"
      title={t("progress.exercises.title")}
      items={totals}
      first={8}
      renderRow={({ exerciseId, current, done, target, skipped, pain }) => (
        <Row
          key={exerciseId}
          divider
          title={titleOf(exerciseId)}
          facts={[
            pain && t("progress.exercises.pain", pain),
            skipped > 0 && t("progress.exercises.skipped", { count: skipped }),
            !current && t("progress.exercises.past"),
          ]}
          trailing={<Text variant="label">{t("progress.ofTarget", { done, target })}</Text>}
          onPress={() => showExerciseMenu(titleOf(exerciseId), patient.id, current)}
        >
          <ProgressBar value={done / target} height={6} style={{ marginTop: 4 }} />
        </Row>
      )}
    />
  );
}

export function PatientNotes({ record: { patient, ledger, logs, titleOf }, period }: PeriodListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = useMemo(() => notesOf(logs, period), [logs, period]);
  return (
    <PagedCard
      testID="patient-notes"
      title={t("progress.notes.title")}
      emptyText={t("progress.notes.none")}
      items={notes}
      first={5}
      renderRow={(log) => {
        const source = ledger.get(log.planItemId);
        const title = titleOf(source?.exerciseId ?? "");
        const item = source?.revisions.find((revision) => appliesOn(source.plan, revision, period.to));
        return (
          <Row
            key={log.id}
            divider
            title={title}
            facts={format.day(log.localDate, period.to)}
            onPress={() =>
              showExerciseMenu(title, patient.id, source && item ? { plan: source.plan, item } : null)
            }
          >
            <LogDetails log={log} />
          </Row>
        );
      }}
    />
  );
}
