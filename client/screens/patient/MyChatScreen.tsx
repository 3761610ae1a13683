import { Screen } from "@/components/Screen";

export default function MyChatScreen() {
  return <Screen title="MyChat" />;
}
