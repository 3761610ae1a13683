import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListCard } from "@/components/ListCard";
import { UploadProgress } from "@/components/media/UploadProgress";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useMoments } from "@/hooks/useMoments";
import { useVideoTitle } from "@/hooks/useVideoTitle";
import type { VideoSubmission } from "@shared/api/videos";

const tones = {
  uploading: "neutral",
  awaiting_review: "accent",
  reviewed: "success",
  failed: "error",
} as const;

interface VideoCardProps {
  video: VideoSubmission;
  /** For a list of several patients' videos. */
  showPatient?: boolean;
  onPress: () => void;
}

export function VideoCard({ video, showPatient, onPress }: VideoCardProps) {
  const { t } = useTranslation();
  const moments = useMoments();
  const title = useVideoTitle(video);
  const length = video.durationSec > 0 && t("videos.seconds", { count: video.durationSec });
  return (
    <SyncStatus recordId={video.id}>
      <ListCard
        title={showPatient ? video.patientName : title}
        facts={[showPatient && title, moments.dayAndTime(video.createdAt), length]}
        leading={<IconTile icon={video.storagePath ? "play" : "video"} />}
        onPress={video.storagePath ? onPress : undefined}
        footer={
          video.status === "uploading" && video.storagePath ? (
            <UploadProgress path={video.storagePath} />
          ) : undefined
        }
      >
        <Stack row wrap gap="xs">
          <Tag label={t(`videos.status.${video.status}`)} tone={tones[video.status]} />
          {video.rating !== null && (
            <Tag icon="star" tone="accent" label={t("videos.outOfFive", { rating: video.rating })} />
          )}
        </Stack>
        {video.feedback && <Text numberOfLines={showPatient ? 1 : undefined}>{video.feedback}</Text>}
      </ListCard>
    </SyncStatus>
  );
}
