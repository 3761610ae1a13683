import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { MediaVideo } from "@/components/media/MediaVideo";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { VideoCard } from "@/components/videos/VideoCard";
import { useMarkRead } from "@/hooks/useNotifications";
import { useVideos } from "@/hooks/useVideos";
import { useVideoTitle } from "@/hooks/useVideoTitle";
import { openTab } from "@/navigation/navigationRef";
import type { VideoSubmission } from "@shared/api/videos";

function VideoSheet({ video, onClose }: { video: VideoSubmission; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet broad title={useVideoTitle(video)} onClose={onClose}>
      <MediaVideo autoPlay path={video.storagePath} />
      {video.rating !== null && (
        <Text variant="label">
          {t("videos.rating")}: {t("videos.outOfFive", { rating: video.rating })}
        </Text>
      )}
      {video.feedback && <Text>{video.feedback}</Text>}
    </Sheet>
  );
}

export default function MyVideosScreen() {
  const { t } = useTranslation();
  const query = useVideos();
  const [openedId, setOpenedId] = useState<string>();
  const opened = query.data?.find(({ id }) => id === openedId);
  useMarkRead(["video_feedback"]);

  return (
    <Screen title={t("common.nav.MyVideos")} scroll={false}>
      <QueryState query={query}>
        {(videos) => (
          <List
            data={videos}
            keyExtractor={({ id }) => id}
            onRefresh={query.refetch}
            renderItem={({ item }) => <VideoCard video={item} onPress={() => setOpenedId(item.id)} />}
            ListEmptyComponent={
              <EmptyState
                icon="video"
                title={t(query.isUnknown ? "videos.notLoaded" : "videos.none")}
                message={t("videos.noneOfMineHint")}
                action={{ label: t("videos.toToday"), onPress: () => openTab("Today") }}
              />
            }
          />
        )}
      </QueryState>
      {opened && <VideoSheet video={opened} onClose={() => setOpenedId(undefined)} />}
    </Screen>
  );
}
