import { Screen } from "@/components/Screen";

export default function VideoReviewScreen() {
  return <Screen title="VideoReview" />;
}
