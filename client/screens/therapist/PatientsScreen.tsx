import { Screen } from "@/components/Screen";

export default function PatientsScreen() {
  return <Screen title="Patients" />;
}
