import { useTranslation } from "react-i18next";

import { PlanEditing } from "@/components/plans/editor/PlanEditing";
import { LoadingState, QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { usePatient } from "@/hooks/usePatients";
import { usePlans } from "@/hooks/usePlans";
import type { ScreenProps } from "@/navigation/types";

export default function PlanEditorScreen({ route, navigation }: ScreenProps<"PlanEditor">) {
  const { t } = useTranslation();
  const { patientId, planId, itemId } = route.params;
  const patient = usePatient(patientId);
  const plans = usePlans({ id: patientId, timeZone: patient.data?.timeZone });

  // Opened by its address, the editor has no patient's page below it.
  const leave = () =>
    navigation.getState().routes.length === 2 && route.path
      ? navigation.replace("PatientDetail", { patientId })
      : navigation.goBack();

  if (!patient.data || !plans.data) {
    return (
      <Screen title={t("plans.one")}>
        <QueryState query={patient}>{() => <LoadingState />}</QueryState>
      </Screen>
    );
  }
  return (
    <PlanEditing
      key={planId}
      {...{ planId, itemId }}
      patient={patient.data}
      plans={plans.data}
      today={plans.today}
      refetch={plans.refetch}
      onLeave={leave}
      onMovedTo={(id) => navigation.setParams({ planId: id })}
    />
  );
}
