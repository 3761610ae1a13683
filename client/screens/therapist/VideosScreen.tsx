import { Screen } from "@/components/Screen";

export default function VideosScreen() {
  return <Screen title="Videos" />;
}
