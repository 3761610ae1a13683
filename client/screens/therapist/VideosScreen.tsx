import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { VideoCard } from "@/components/videos/VideoCard";
import { useMarkRead } from "@/hooks/useNotifications";
import { useVideos } from "@/hooks/useVideos";
import type { ScreenProps } from "@/navigation/types";

const statuses = ["awaiting_review", "reviewed"] as const;

export default function VideosScreen({ navigation }: ScreenProps<"Videos">) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof statuses)[number]>("awaiting_review");
  const query = useVideos({ status });
  // Whoever has waited longest comes first.
  const videos = useMemo(
    () => (status === "awaiting_review" && query.data ? [...query.data].reverse() : query.data),
    [status, query.data],
  );
  useMarkRead(["video_submitted"]);

  return (
    <Screen
      title={t("common.nav.Videos")}
      scroll={false}
      toolbar={
        <SegmentedControl
          label={t("videos.show")}
          options={statuses.map((value) => ({ value, label: t(`videos.status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryState query={query}>
        {() => (
          <List
            key={status}
            data={videos}
            keyExtractor={({ id }) => id}
            onRefresh={query.refetch}
            renderItem={({ item }) => (
              <VideoCard
                showPatient
                video={item}
                onPress={() => navigation.navigate("VideoReview", { videoId: item.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="video"
                title={t(query.isUnknown ? "videos.notLoaded" : `videos.empty.${status}`)}
                message={t("videos.noneHint")}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
