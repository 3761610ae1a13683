import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/lib/connectivity";
import { useUploadOf } from "@/lib/media";
import { useUploadProgress } from "@/lib/uploads";

/** A bar for a file that is on its way, and nothing for any other. */
export function UploadProgress({ path }: { path: string | null | undefined }) {
  const { t } = useTranslation();
  const online = useIsOnline();
  const upload = useUploadOf(path);
  const progress = useUploadProgress(upload?.recordId);
  if (upload?.state !== "waiting") return null;
  return (
    <Stack gap="xs">
      <ProgressBar value={progress} label={t("media.upload")} />
      <Text variant="detail" color="secondary">
        {online
          ? t("media.uploading", { percent: Math.floor(progress * 100) })
          : t("media.waitsForConnection")}
      </Text>
    </Stack>
  );
}
