import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryState } from "@/components/QueryState";
import { Stack } from "@/components/Stack";
import { useVideos } from "@/hooks/useVideos";

import { VideoCard } from "./VideoCard";

const videosPerTap = 20;

/** One patient's videos, for their therapist. */
export function VideosTab({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVideos({ patientId });
  const [shown, setShown] = useState(videosPerTap);
  return (
    <QueryState query={query}>
      {(videos) => (
        <Stack>
          {videos.slice(0, shown).map((video) => (
            <VideoCard
              key={video.id}
              video={video}
              onPress={() => navigation.navigate("VideoReview", { videoId: video.id })}
            />
          ))}
          {videos.length > shown && (
            <Button
              compact
              variant="plain"
              label={t("common.showMore")}
              onPress={() => setShown(shown + videosPerTap)}
            />
          )}
          {videos.length === 0 && (
            <EmptyState
              icon="video"
              title={t(query.isUnknown ? "videos.notLoaded" : "videos.none")}
              message={t("videos.noneHint")}
            />
          )}
        </Stack>
      )}
    </QueryState>
  );
}
