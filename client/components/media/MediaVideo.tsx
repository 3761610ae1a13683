import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Stack } from "@/components/Stack";
import { radius } from "@/constants/theme";
import { useIsOnline } from "@/lib/connectivity";
import { downloadVideo, showsNoPicture } from "@/lib/device/playback";
import { renewSignature, useMediaUri } from "@/lib/media";
import { unsignedPath } from "@/lib/mediaPaths";

interface MediaVideoProps {
  path: string | null | undefined;
  /** Plays at once, silently and over again, like a demo. */
  loop?: boolean;
  autoPlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

function Player({
  path,
  uri,
  loop = false,
  autoPlay,
  style,
  onRetry,
}: MediaVideoProps & { uri: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const online = useIsOnline();
  // A new signature on the same file must not restart what is playing.
  const [source] = useState(uri);
  const player = useVideoPlayer(source, (created) => {
    created.loop = loop;
    created.muted = loop;
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const [frame, setFrame] = useState<View | null>(null);
  const isReady = status === "readyToPlay";

  useEffect(() => {
    if (isReady && (loop || autoPlay)) player.play();
  }, [isReady, loop, autoPlay, player]);

  const retry = useEffectEvent(onRetry);
  useEffect(() => {
    if (status !== "error") return;
    if (uri === source) renewSignature(path);
    else retry();
  }, [status, uri, source, path]);

  const cannotPlay = status === "error" || (isReady && showsNoPicture(frame));
  return (
    <Stack gap="sm">
      <View ref={setFrame} style={[styles.frame, style]}>
        <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />
      </View>
      {cannotPlay && (
        <Notice tone="error" message={t(online ? "media.cannotPlay" : "media.needsConnection")}>
          <Stack row wrap gap="sm">
            <Button compact variant="secondary" label={t("common.retry")} onPress={onRetry} />
            {online && uri.startsWith("http") && (
              <Button
                compact
                variant="secondary"
                icon="download"
                label={t("media.getFile")}
                onPress={() => downloadVideo(uri)}
              />
            )}
          </Stack>
        </Notice>
      )}
    </Stack>
  );
}

/** Plays a `mediaPath` or a local file. If this device cannot, it says so and offers the file. */
export function MediaVideo({ path, ...rest }: MediaVideoProps) {
  const uri = useMediaUri(path);
  const [tries, setTries] = useState(0);
  if (!uri) return <View style={[styles.frame, rest.style]} />;
  return (
    <Player
      key={`${unsignedPath(uri)} ${tries}`}
      path={path}
      uri={uri}
      onRetry={() => setTries(tries + 1)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: "black",
  },
  video: { width: "100%", height: "100%" },
});
