import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { PlanView } from "@/components/plans/PlanView";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { usePatient } from "@/hooks/usePatients";
import { usePlans } from "@/hooks/usePlans";
import type { ScreenProps } from "@/navigation/types";

export default function PlanDetailScreen({ route, navigation }: ScreenProps<"PlanDetail">) {
  const { t } = useTranslation();
  const { patientId, planId } = route.params;
  const patient = usePatient(patientId);
  const plans = usePlans({ id: patientId, timeZone: patient.data?.timeZone });
  const plan = plans.data?.find(({ id }) => id === planId);

  if (patient.data && plan)
    return <PlanView patient={patient.data} plan={plan} today={plans.today} onClose={navigation.goBack} />;

  const missing = () => (
    <EmptyState
      icon="clipboard"
      tone="neutral"
      title={t("plans.notFound")}
      message={t(plans.isUnknown ? "common.notOnDevice" : "plans.notFoundHint")}
    />
  );
  return (
    <Screen title={t("plans.one")}>
      <QueryState query={patient}>{() => <QueryState query={plans}>{missing}</QueryState>}</QueryState>
    </Screen>
  );
}
