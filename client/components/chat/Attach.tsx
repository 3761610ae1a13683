import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { MediaImage } from "@/components/media/MediaImage";
import { MediaVideo } from "@/components/media/MediaVideo";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { VideoCapture } from "@/components/videos/VideoCapture";
import { sendMessage } from "@/hooks/useChat";
import { errorText } from "@/lib/errorText";
import { pickMedia, type PickedMedia } from "@/lib/pickMedia";

type Step = "closed" | "menu" | "record" | PickedMedia;

/** Picks or records a picture or video, and shows it before anything is sent. */
export function Attach({ patientId, onSend }: { patientId: string; onSend: () => void }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>("closed");
  const [problem, setProblem] = useState<string>();
  const [isSending, setSending] = useState(false);
  const media = typeof step === "object" ? step : undefined;

  function go(next: Step) {
    setProblem(undefined);
    setStep(next);
  }

  const showProblem = (error: unknown) => setProblem(errorText(error));

  async function send() {
    setSending(true);
    await sendMessage(patientId, { media }).then(() => {
      go("closed");
      onSend();
    }, showProblem);
    setSending(false);
  }

  return (
    <>
      <IconButton large icon="paperclip" label={t("chat.attach")} onPress={() => go("menu")} />
      {step !== "closed" && (
        <Sheet title={t("chat.attach")} dirty={media?.mediaType === "video"} onClose={() => go("closed")}>
          {problem && <Notice tone="error" message={problem} />}
          {step === "menu" && (
            <>
              <Button
                variant="secondary"
                icon="image"
                label={t("media.choose.any")}
                onPress={() => void pickMedia("any").then((picked) => picked && go(picked), showProblem)}
              />
              <Button
                variant="secondary"
                icon="video"
                label={t("videos.record")}
                onPress={() => go("record")}
              />
            </>
          )}
          {step === "record" && (
            <Stack style={styles.camera}>
              <VideoCapture recording onVideo={go} />
            </Stack>
          )}
          {media?.mediaType === "video" && <MediaVideo path={media.uri} />}
          {media?.mediaType === "image" && (
            <MediaImage
              path={media.uri}
              contentFit="contain"
              accessibilityLabel={t("chat.image")}
              style={styles.picture}
            />
          )}
          {media && (
            <Button
              icon="send"
              label={t(`chat.sendMedia.${media.mediaType}`)}
              loading={isSending}
              onPress={() => void send()}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: { minHeight: 420 },
  picture: { width: "100%", aspectRatio: 4 / 3 },
});
