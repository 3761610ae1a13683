import { Camera as CameraAccess, CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { Linking, StyleSheet } from "react-native";

import { limits } from "@shared/limits";

import { videoBitsPerSecond, type CameraProps } from "./cameraTypes";

/** Null where the app cannot open the place in which access is granted. */
export const openCameraSettings: (() => void) | null = () => void Linking.openSettings();

const askForAccess = async () =>
  (await CameraAccess.requestCameraPermissionsAsync()).granted &&
  (await CameraAccess.requestMicrophonePermissionsAsync()).granted;

export function Camera({ facing, onReady, onProblem, ref }: CameraProps) {
  const camera = useRef<CameraView>(null);
  const [isAllowed, setAllowed] = useState(false);
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    askForAccess().then(
      (granted) => (granted ? setAllowed(true) : report("denied")),
      () => report("unavailable"),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async record() {
      const startedAt = Date.now();
      // H.264, since the therapist's browser may not play HEVC.
      const video = await camera.current?.recordAsync({ maxDuration: limits.videoSeconds, codec: "avc1" });
      if (!video) throw new Error("Nothing was recorded");
      return {
        uri: video.uri,
        mediaType: "video",
        contentType: video.uri.endsWith(".mov") ? "video/quicktime" : "video/mp4",
        // The clock also counts the camera's start and stop.
        durationSec: Math.min((Date.now() - startedAt) / 1000, limits.videoSeconds),
      };
    },
    stop: () => camera.current?.stopRecording(),
  }));

  if (!isAllowed) return null;
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={videoBitsPerSecond}
      onCameraReady={onReady}
      onMountError={() => onProblem("unavailable")}
      style={StyleSheet.absoluteFill}
    />
  );
}
