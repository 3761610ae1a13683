import { Screen } from "@/components/Screen";

export default function PatientDetailScreen() {
  return <Screen title="PatientDetail" />;
}
