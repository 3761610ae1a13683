import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

import type { PickedMedia } from "@/lib/pickedMedia";
import { limits } from "@shared/limits";

import { videoBitsPerSecond, type CameraProps } from "./cameraTypes";

export const openCameraSettings = null;

// MP4 first, since an iPhone plays no WebM.
const formats = ["video/mp4;codecs=avc1,mp4a.40.2", "video/mp4;codecs=avc1,opus", "video/mp4", "video/webm"];

// A timer may fire late, and the server measures the real length.
const longestMs = limits.videoSeconds * 1000 - 300;

function recordFrom(recorder: MediaRecorder) {
  return new Promise<PickedMedia>((resolve, reject) => {
    const parts: Blob[] = [];
    const startedAt = performance.now();
    const timer = setTimeout(() => recorder.stop(), longestMs);
    recorder.ondataavailable = ({ data }) => parts.push(data);
    recorder.onerror = reject;
    recorder.onstop = () => {
      clearTimeout(timer);
      const contentType = parts[0]?.type.split(";")[0] || "video/mp4";
      const video = new Blob(parts, { type: contentType });
      const durationSec = (performance.now() - startedAt) / 1000;
      resolve({
        uri: URL.createObjectURL(video),
        mediaType: "video",
        contentType,
        size: video.size,
        durationSec,
      });
    };
    recorder.start();
  });
}

export function Camera({ facing, onReady, onProblem, ref }: CameraProps) {
  const preview = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    let isOpen = true;
    const facingMode = facing === "front" ? "user" : "environment";
    const opening = (async () =>
      navigator.mediaDevices.getUserMedia({
        audio: true,
        video: { facingMode, width: 1280, height: 720 },
      }))();
    opening.then(
      (stream) => isOpen && preview.current && (preview.current.srcObject = stream),
      (error: Error) => isOpen && report(error.name === "NotAllowedError" ? "denied" : "unavailable"),
    );
    return () => {
      isOpen = false;
      opening.then((stream) => stream.getTracks().forEach((track) => track.stop())).catch(() => {});
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async record() {
      const mimeType = formats.find((format) => MediaRecorder.isTypeSupported(format));
      const stream = preview.current?.srcObject as MediaStream;
      recorder.current = new MediaRecorder(stream, { mimeType, videoBitsPerSecond });
      return recordFrom(recorder.current);
    },
    stop: () => recorder.current?.stop(),
  }));

  const transform = facing === "front" ? "scaleX(-1)" : undefined;
  return (
    <video
      ref={preview}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onReady}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "contain", transform }}
    />
  );
}
