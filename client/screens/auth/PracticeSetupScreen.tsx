import { Screen } from "@/components/Screen";

export default function PracticeSetupScreen() {
  return <Screen title="PracticeSetup" />;
}
