import { Screen } from "@/components/Screen";

export default function PatientFormScreen() {
  return <Screen title="PatientForm" />;
}
