import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { MediaVideo } from "@/components/media/MediaVideo";
import { UploadProgress } from "@/components/media/UploadProgress";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { FailedWrite } from "@/components/sync/FailedWrite";
import { Text } from "@/components/Text";
import { VideoCapture } from "@/components/videos/VideoCapture";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { submitVideo } from "@/hooks/useVideos";
import { useVideoTitle } from "@/hooks/useVideoTitle";
import { errorText } from "@/lib/errorText";
import { useUploadOf } from "@/lib/media";
import type { PickedMedia } from "@/lib/pickedMedia";
import type { ScreenProps } from "@/navigation/types";

export default function VideoUploadScreen({ route, navigation }: ScreenProps<"VideoUpload">) {
  const { t } = useTranslation();
  const { planItemId } = route.params;
  const exerciseTitle = useVideoTitle({ planItemId });
  const [take, setTake] = useState<PickedMedia>();
  const [problem, setProblem] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  const [sentPath, setSentPath] = useState<string>();
  const upload = useUploadOf(sentPath);
  useLeaveGuard(take !== undefined);

  function startOver() {
    setTake(undefined);
    setProblem(undefined);
  }

  async function send(video: PickedMedia) {
    setSaving(true);
    try {
      setSentPath(await submitVideo(video, planItemId, exerciseTitle));
      startOver();
    } catch (error) {
      setProblem(errorText(error));
    }
    setSaving(false);
  }

  const header = { title: t("videos.uploadTitle"), facts: exerciseTitle, width: "form" as const };
  if (upload) {
    const icons = { waiting: "upload-cloud", failed: "alert-circle", sent: "check" } as const;
    return (
      <Screen {...header} footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
        <UploadProgress path={sentPath} />
        {upload.state === "failed" && <FailedWrite failed={upload} />}
        <EmptyState
          icon={icons[upload.state]}
          tone={upload.state === "sent" ? "success" : "accent"}
          title={t(`videos.upload.${upload.state}`)}
          message={t(`videos.uploadHint.${upload.state}`)}
        />
      </Screen>
    );
  }
  if (!take) {
    return (
      <Screen {...header}>
        <VideoCapture onVideo={setTake} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <>
          <Button icon="send" label={t("videos.send")} loading={isSaving} onPress={() => void send(take)} />
          <Button variant="secondary" label={t("videos.startOver")} disabled={isSaving} onPress={startOver} />
        </>
      }
    >
      {problem && <Notice tone="error" message={problem} />}
      <MediaVideo path={take.uri} />
      <Text color="secondary" center>
        {t("videos.private")}
      </Text>
    </Screen>
  );
}
