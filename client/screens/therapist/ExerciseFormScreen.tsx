import { Screen } from "@/components/Screen";

export default function ExerciseFormScreen() {
  return <Screen title="ExerciseForm" />;
}
