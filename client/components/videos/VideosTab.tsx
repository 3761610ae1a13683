import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { QueryState } from "@/components/QueryState";
import { useVideos } from "@/hooks/useVideos";

import { VideoCard } from "./VideoCard";

/** One patient's videos, for their therapist. It scrolls itself. */
export function VideosTab({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVideos({ patientId });
  return (
    <QueryState query={query}>
      {(videos) => (
        <List
          data={videos}
          keyExtractor={({ id }) => id}
          onRefresh={query.refetch}
          renderItem={({ item }) => (
            <VideoCard video={item} onPress={() => navigation.navigate("VideoReview", { videoId: item.id })} />
          )}
          ListEmptyComponent={
            <EmptyState icon="video" title={t(query.isUnknown ? "videos.notLoaded" : "videos.none")} message={t("videos.noneHint")} />
          }
        />
      )}
    </QueryState>
  );
}
