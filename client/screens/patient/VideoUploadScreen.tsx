import { Screen } from "@/components/Screen";

export default function VideoUploadScreen() {
  return <Screen title="VideoUpload" />;
}
