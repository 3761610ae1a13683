import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";

import { Button, type ButtonProps } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { SteadyTaps } from "@/components/SteadyTaps";
import { joinFacts, Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useLanguage } from "@/hooks/useLanguage";
import type { ItemRevision } from "@shared/api/plans";
import { sideText } from "@shared/plans/doseText";
import { isSecondSide, MORE_REST_SECONDS, setsDone, sideOf } from "@shared/player/run";
import type { Run, RunAction } from "@shared/player/run";

import { Countdown } from "./Countdown";
import { useSetAmount } from "./SetTable";

export interface RunProps {
  item: ItemRevision;
  run: Run;
  dispatch: (action: RunAction) => void;
}

/** What to do now, and the one button that moves on. */
export function RunDock({ item, run, dispatch }: RunProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCramped = useIsCramped();
  const amount = useSetAmount(item);
  const { timer } = run;
  const number = setsDone(run, item) + 1;
  const side = sideOf(run, item);
  const isComplete = number > item.sets;
  const isPaused = timer !== null && timer.pausedAt !== null;
  const position = t("today.player.setOf", { number, total: item.sets });
  const sideName = side && sideText(side, language);

  function describe(): [headline: string, ...details: (string | false | null)[]] {
    if (isComplete) return [t("today.player.allSets")];
    if (timer)
      return [
        t(isPaused ? "today.player.paused" : `today.player.timer.${timer.kind}`),
        !isCramped && position,
        sideName,
      ];
    if (isSecondSide(run, item)) return [t("today.player.timer.switch"), sideName, !isCramped && amount];
    return [position, sideName, (!isCramped || !side) && amount];
  }

  function nextStep(): Pick<ButtonProps, "label" | "icon" | "variant"> & RunAction {
    if (isComplete) return { type: "finish", label: t("today.player.finish"), icon: "check" };
    if (isPaused) return { type: "resume", label: t("today.player.resume"), icon: "play" };
    if (timer?.kind === "rest")
      return { type: "endRest", label: t("today.player.endRest"), variant: "secondary" };
    if (timer) return { type: "pause", label: t("today.player.pause"), icon: "pause", variant: "secondary" };
    if (item.holdSeconds) return { type: "start", label: t("today.player.startHold"), icon: "play" };
    const label =
      item.side === "each" && side
        ? t(`today.player.sideDone.${side}`)
        : t("today.player.setDone", { number });
    return { type: "turnDone", label, icon: "check" };
  }

  const [headline, ...details] = describe();
  const detail = joinFacts(details);
  const step = nextStep();

  // VoiceOver knows no live regions.
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(`${headline}. ${detail}`);
  }, [headline, detail]);

  const words = (
    <Stack gap="xs" aria-live="polite" style={timer && styles.grow}>
      <Text variant={isCramped ? "label" : "heading"}>{headline}</Text>
      {detail !== "" && <Text variant={isCramped ? "detail" : "body"}>{detail}</Text>}
    </Stack>
  );
  return (
    <>
      {timer ? (
        <Countdown key={timer.endsAt} timer={timer}>
          {words}
        </Countdown>
      ) : (
        words
      )}
      <SteadyTaps fromStart meaning={step.label} style={styles.buttons}>
        {timer?.kind === "rest" && !isPaused && (
          <Button
            variant="secondary"
            compact={isCramped}
            label={t("today.player.moreRest", { seconds: MORE_REST_SECONDS })}
            aria-label={t("today.player.moreRestLabel", { seconds: MORE_REST_SECONDS })}
            onPress={() => dispatch({ type: "moreRest" })}
          />
        )}
        <Button
          label={step.label}
          icon={isCramped ? undefined : step.icon}
          variant={step.variant}
          onPress={() => dispatch(step)}
          style={styles.grow}
        />
      </SteadyTaps>
    </>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, buttons: { flexDirection: "row", gap: space.sm } });
