import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { radius, space } from "@/constants/theme";
import type { PickedMedia } from "@/lib/pickedMedia";
import { limits } from "@shared/limits";

import { Camera } from "./Camera";
import type { CameraHandle, CameraProblem } from "./cameraTypes";

interface RecorderProps {
  onRecorded: (video: PickedMedia) => void;
  onProblem: (problem: CameraProblem) => void;
}

export function Recorder({ onRecorded, onProblem }: RecorderProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<"front" | "back">("front");
  const [state, setState] = useState<"opening" | "ready" | "recording">("opening");
  const [seconds, setSeconds] = useState(0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (state !== "recording") return;
    const startedAt = Date.now();
    const timer = setInterval(() => setSeconds(Math.floor((Date.now() - startedAt) / 1000)), 250);
    return () => clearInterval(timer);
  }, [state]);

  function record() {
    setState("recording");
    camera.current?.record().then(onRecorded, () => onProblem("unavailable"));
  }

  return (
    <Stack grow style={styles.recorder}>
      <View style={styles.preview}>
        <Camera
          ref={camera}
          facing={facing}
          onReady={() => setState((now) => (now === "opening" ? "ready" : now))}
          onProblem={onProblem}
        />
      </View>
      <ProgressBar value={seconds / limits.videoSeconds} color="error" height={4} />
      <Text variant="label" center>
        {t("videos.recorded", {
          seconds: Math.min(seconds, limits.videoSeconds),
          limit: limits.videoSeconds,
        })}
      </Text>
      {state === "recording" ? (
        <Button icon="square" label={t("videos.stop")} onPress={() => camera.current?.stop()} />
      ) : (
        <Stack row>
          <Button
            icon="video"
            label={t("videos.start")}
            disabled={state === "opening"}
            onPress={record}
            style={styles.main}
          />
          <IconButton
            large
            variant="filled"
            icon="refresh-cw"
            label={t("videos.switchCamera")}
            onPress={() => setFacing(facing === "front" ? "back" : "front")}
          />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  recorder: { paddingBottom: space.xs },
  preview: {
    flex: 1,
    minHeight: 200,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: "black",
  },
  main: { flex: 1 },
});
