import { Screen } from "@/components/Screen";

export default function JoinPracticeScreen() {
  return <Screen title="JoinPractice" />;
}
