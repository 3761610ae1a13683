import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { errorText } from "@/lib/errorText";
import { pickMedia, type PickedMedia } from "@/lib/pickMedia";

import { openCameraSettings } from "./Camera";
import type { CameraProblem } from "./cameraTypes";
import { Recorder } from "./Recorder";

interface VideoCaptureProps {
  onVideo: (video: PickedMedia) => void;
  /** Opens the camera at once. */
  recording?: boolean;
}

/** Gets a video from the camera or the library, and explains what to do when the camera is refused. */
export function VideoCapture({ onVideo, recording }: VideoCaptureProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<"choose" | "record" | CameraProblem>(recording ? "record" : "choose");
  const [refusal, setRefusal] = useState<string>();

  function pick() {
    setRefusal(undefined);
    pickMedia("video").then(
      (video) => video && onVideo(video),
      (error: unknown) => setRefusal(errorText(error)),
    );
  }

  if (step === "record") return <Recorder onRecorded={onVideo} onProblem={setStep} />;

  const record = {
    label: t(step === "choose" ? "videos.record" : "common.retry"),
    onPress: () => setStep("record"),
  };
  const choose = { label: t("media.choose.video"), icon: "film" as const, onPress: pick };
  const hint = step === "denied" && !openCameraSettings ? "deniedInBrowser" : step;
  return (
    <>
      {refusal && <Notice tone="error" message={refusal} />}
      <EmptyState
        icon={step === "choose" ? "video" : "video-off"}
        title={t(`videos.capture.${step}`)}
        message={t(`videos.captureHint.${hint}`)}
        action={step === "choose" ? { ...record, icon: "video" } : choose}
      >
        {step === "denied" && openCameraSettings && (
          <Button
            variant="secondary"
            icon="settings"
            label={t("videos.openSettings")}
            onPress={openCameraSettings}
          />
        )}
        <Button variant="secondary" {...(step === "choose" ? choose : record)} />
      </EmptyState>
    </>
  );
}
