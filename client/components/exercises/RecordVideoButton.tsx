import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { VideoCapture } from "@/components/videos/VideoCapture";
import { space } from "@/constants/theme";
import { errorText } from "@/lib/errorText";
import { toast } from "@/lib/overlays";
import type { PickedMedia } from "@/lib/pickMedia";
import { queueUpload } from "@/lib/uploads";

/** Opens the camera in a sheet, and queues the upload of what was recorded. */
export function RecordVideoButton({ onRecorded }: { onRecorded: (mediaPath: string) => void }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t("videos.record");

  function keep(video: PickedMedia) {
    setOpen(false);
    queueUpload(video, { label: t("exercises.form.media") }).then(onRecorded, (error: unknown) =>
      toast.error(errorText(error)),
    );
  }

  return (
    <>
      <Button compact variant="secondary" icon="video" label={label} onPress={() => setOpen(true)} />
      <Sheet fill visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <Stack grow style={styles.camera}>
          <VideoCapture recording onVideo={keep} />
        </Stack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ camera: { padding: space.lg, paddingTop: 0 } });
