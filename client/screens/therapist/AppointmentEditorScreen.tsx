import { Screen } from "@/components/Screen";

export default function AppointmentEditorScreen() {
  return <Screen title="AppointmentEditor" />;
}
