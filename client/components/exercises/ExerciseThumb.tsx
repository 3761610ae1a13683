import { memo } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/Icon";
import { MediaImage } from "@/components/media/MediaImage";
import { radius } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import type { Exercise } from "@shared/api/exercises";
import { demoStillPath } from "@shared/exercises/demoPaths";
import type { Side } from "@shared/plans/vocabulary";

import { demoGround, mirrorFor, pictureRatio } from "./picture";

interface ExerciseThumbProps {
  exercise: Exercise | undefined;
  /** Its width. */
  size?: number;
  side?: Side | null;
  style?: StyleProp<ViewStyle>;
}

function stillOf({ mediaPath, mediaType }: Exercise) {
  if (!mediaPath || mediaType === "video") return null;
  return mediaType === "demo" ? demoStillPath(mediaPath, "thumb") : mediaPath;
}

/** Decoration: the title stands beside it. */
export const ExerciseThumb = memo(function ExerciseThumb({
  exercise,
  size = 56,
  side,
  style,
}: ExerciseThumbProps) {
  const styles = useStyles();
  const still = exercise && stillOf(exercise);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size }, exercise?.mediaType === "demo" && demoGround, style]}
    >
      {still ? (
        <MediaImage
          path={still}
          contentFit={exercise.mediaType === "demo" ? "contain" : "cover"}
          style={[styles.picture, mirrorFor(exercise, side)]}
        />
      ) : (
        <Icon name={exercise?.mediaType === "video" ? "play-circle" : "activity"} color="secondary" />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    aspectRatio: pictureRatio,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  picture: { position: "absolute", width: "100%", height: "100%" },
}));
