import { Screen } from "@/components/Screen";

export default function PlayerScreen() {
  return <Screen title="Player" />;
}
