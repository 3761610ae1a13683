import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { ErrorState, QueryState } from "@/components/QueryState";
import { Stack } from "@/components/Stack";
import { useExerciseTitles } from "@/hooks/useExercises";
import { usePatient } from "@/hooks/usePatients";
import { useProgress } from "@/hooks/useProgress";
import { newId } from "@/lib/ids";
import { navigationRef } from "@/navigation/navigationRef";
import type { Patient } from "@shared/api/patients";

import { ProgressView } from "./ProgressView";

export function ProgressTab({ patientId }: { patientId: string }) {
  const patient = usePatient(patientId);
  return (
    <QueryState query={patient}>{(data) => <PatientProgress key={patientId} patient={data} />}</QueryState>
  );
}

function PatientProgress({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const answer = useProgress(patient);
  const titleOf = useExerciseTitles();
  const { data } = answer;
  const record = useMemo(
    () =>
      data && {
        patient,
        titleOf,
        progress: data.progress,
        ledger: data.ledger,
        logs: data.history.logs,
        plans: data.history.plans,
      },
    [patient, titleOf, data],
  );

  if (record?.ledger.size === 0) {
    if (answer.isUnknown) return <ErrorState onRetry={() => void answer.refetch()} />;
    const createPlan = () => navigationRef.navigate("PlanEditor", { patientId: patient.id, planId: newId() });
    return (
      <EmptyState
        icon="bar-chart-2"
        title={t("progress.empty.title")}
        message={t("progress.empty.message")}
        action={
          patient.status === "archived"
            ? undefined
            : { label: t("progress.empty.action"), onPress: createPlan }
        }
      />
    );
  }
  return (
    <QueryState query={{ ...answer, data: record }}>
      {(record) => (
        <Stack>
          {answer.isUnknown && <Notice icon="wifi-off" message={t("progress.notOnDevice")} />}
          <ProgressView record={record} />
        </Stack>
      )}
    </QueryState>
  );
}
