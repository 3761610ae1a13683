import { Screen } from "@/components/Screen";

export default function PlanDetailScreen() {
  return <Screen title="PlanDetail" />;
}
