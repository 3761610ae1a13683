import { useTranslation } from "react-i18next";

import { PatientForm } from "@/components/patients/PatientForm";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { useIsWide } from "@/hooks/useIsWide";
import { usePatient } from "@/hooks/usePatients";
import { openTab } from "@/navigation/navigationRef";
import type { ScreenProps } from "@/navigation/types";

export default function PatientFormScreen({ route, navigation }: ScreenProps<"PatientForm">) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const editedId = route.params?.patientId;
  const query = usePatient(editedId);

  function show(patientId: string) {
    if (isWide) openTab("Patients", { patientId });
    else navigation.replace("PatientDetail", { patientId });
  }

  if (!editedId) return <PatientForm onDone={show} />;
  if (query.data) return <PatientForm patient={query.data} onDone={() => navigation.goBack()} />;
  return (
    <Screen title={t("patients.edit")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
