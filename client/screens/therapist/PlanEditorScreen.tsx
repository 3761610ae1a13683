import { Screen } from "@/components/Screen";

export default function PlanEditorScreen() {
  return <Screen title="PlanEditor" />;
}
