import { Screen } from "@/components/Screen";

export default function MyVideosScreen() {
  return <Screen title="MyVideos" />;
}
