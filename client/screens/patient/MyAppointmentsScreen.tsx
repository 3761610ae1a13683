import { Screen } from "@/components/Screen";

export default function MyAppointmentsScreen() {
  return <Screen title="MyAppointments" />;
}
