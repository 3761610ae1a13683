import { Screen } from "@/components/Screen";

export default function MyProgressScreen() {
  return <Screen title="MyProgress" />;
}
