import { Screen } from "@/components/Screen";

export default function NoAccessScreen() {
  return <Screen title="NoAccess" />;
}
