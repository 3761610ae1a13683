import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { MediaVideo } from "@/components/media/MediaVideo";
import { Notice } from "@/components/Notice";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { RatingField } from "@/components/videos/RatingField";
import { useIsWide } from "@/hooks/useIsWide";
import { useLanguage } from "@/hooks/useLanguage";
import { useMoments } from "@/hooks/useMoments";
import { useMarkRead } from "@/hooks/useNotifications";
import { reviewVideo, useVideo } from "@/hooks/useVideos";
import { useVideoTitle } from "@/hooks/useVideoTitle";
import { errorText } from "@/lib/errorText";
import { toast } from "@/lib/overlays";
import { createUserStore } from "@/lib/userStore";
import type { ScreenProps } from "@/navigation/types";
import type { ReviewInput, VideoSubmission } from "@shared/api/videos";
import { limits } from "@shared/limits";
import { doseText } from "@shared/plans/doseText";

const useDrafts = createUserStore<Record<string, Partial<ReviewInput> | undefined>>("reviewDrafts", {});

function Review({ video, onSaved }: { video: VideoSubmission; onSaved: () => void }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const language = useLanguage();
  const moments = useMoments();
  const title = useVideoTitle(video);
  const draft = useDrafts((drafts) => drafts[video.id]);
  const { rating = video.rating ?? undefined, feedback = video.feedback ?? "" } = draft ?? {};
  const edit = (change: Partial<ReviewInput>) => useDrafts.setState({ [video.id]: { ...draft, ...change } });
  const [state, setState] = useState<"editing" | "incomplete" | "saving">("editing");

  async function save() {
    if (!rating) return setState("incomplete");
    setState("saving");
    try {
      const { status } = await reviewVideo(video, { rating, feedback });
      useDrafts.setState({ [video.id]: undefined });
      toast.success(t(status === "sent" ? "videos.feedbackSent" : "videos.feedbackQueued"));
      onSaved();
    } catch (error) {
      toast.error(errorText(error));
    }
    setState("editing");
  }

  return (
    <Screen
      title={video.patientName}
      facts={[moments.dayAndTime(video.createdAt), t(`videos.status.${video.status}`)]}
      width={isWide ? "full" : "readable"}
      footer={
        isWide ? undefined : (
          <Button label={t("videos.sendFeedback")} loading={state === "saving"} onPress={() => void save()} />
        )
      }
    >
      <Stack row={isWide} gap="lg" style={isWide && styles.columns}>
        <Stack grow={isWide}>
          {video.storagePath ? (
            <MediaVideo path={video.storagePath} style={styles.video} />
          ) : (
            <Notice message={t("videos.notArrived")} />
          )}
        </Stack>
        <Stack gap="lg" style={isWide && styles.form}>
          <Stack gap="xs">
            <Text variant="section" heading={2}>
              {title}
            </Text>
            {video.dose && <Text color="secondary">{doseText(video.dose, language)}</Text>}
            {video.dose?.note && <Text color="secondary">{video.dose.note}</Text>}
          </Stack>
          <RatingField
            value={rating}
            error={state === "incomplete" && !rating ? "choose" : undefined}
            onChange={(chosen) => edit({ rating: chosen })}
          />
          <TextField
            multiline
            label={t("videos.feedback")}
            maxLength={limits.messageLength}
            value={feedback}
            onChangeText={(text) => edit({ feedback: text })}
          />
          <SyncStatus recordId={video.id} />
          {isWide && (
            <Button
              label={t("videos.sendFeedback")}
              loading={state === "saving"}
              onPress={() => void save()}
            />
          )}
        </Stack>
      </Stack>
    </Screen>
  );
}

export default function VideoReviewScreen({ route, navigation }: ScreenProps<"VideoReview">) {
  const { t } = useTranslation();
  const { videoId } = route.params;
  const query = useVideo(videoId);
  useMarkRead(["video_submitted"], { subjectId: videoId });
  if (query.data) return <Review video={query.data} onSaved={() => navigation.goBack()} />;
  return (
    <Screen title={t("videos.video")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  video: { maxHeight: 600 },
  form: { width: 360 },
});
