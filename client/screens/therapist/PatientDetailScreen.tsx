import { PatientDetail } from "@/components/patients/PatientDetail";
import type { ScreenProps } from "@/navigation/types";

export default function PatientDetailScreen({ route, navigation }: ScreenProps<"PatientDetail">) {
  const { patientId, tab } = route.params;
  return (
    <PatientDetail
      key={patientId}
      patientId={patientId}
      tab={tab}
      onTabChange={(tab) => navigation.setParams({ tab })}
      onDeleted={() => navigation.goBack()}
    />
  );
}
