import { StackActions, useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ExercisePlayer } from "@/components/player/ExercisePlayer";
import { useCues } from "@/components/player/useCues";
import { ErrorState, LoadingState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { attemptAt } from "@/hooks/useAttempts";
import { useIsInView } from "@/hooks/useIsInView";
import { refetchMyDay, useMyDay } from "@/hooks/useMyDay";
import { openTab } from "@/navigation/navigationRef";
import type { ScreenProps } from "@/navigation/types";
import type { Day, DayEntry } from "@shared/adherence/due";

export default function PlayerScreen({ route }: ScreenProps<"Player">) {
  const { t } = useTranslation();
  const { day, isUnknown } = useMyDay();
  const isInView = useIsInView();
  const planItemId = route.params?.planItemId;
  if (!day) {
    return (
      <Screen title={t("today.player.title")}>
        {isUnknown ? <ErrorState onRetry={() => void refetchMyDay()} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <>
      {isInView && <ScreenStaysAwake />}
      <Round key={planItemId} day={day} planItemId={planItemId} />
    </>
  );
}

/** Mounted anew on each return, since a browser drops the lock when its tab is hidden. */
function ScreenStaysAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** What is due, in the plan's order, but first the exercise that was interrupted and last those done already. */
function roundOf(day: Day) {
  const touchedAt = ({ item }: DayEntry) => attemptAt(item)?.touchedAt ?? 0;
  return day.entries
    .filter(({ state }) => state === "due")
    .sort((a, b) => touchedAt(b) - touchedAt(a) || a.timesDone - b.timesDone)
    .map(({ item }) => item.itemId);
}

function Round({ day, planItemId }: { day: Day; planItemId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const giveCue = useCues();
  const [itemIds] = useState(() => (planItemId ? [planItemId] : roundOf(day)));
  const [passed, setPassed] = useState(0);
  // The therapist may take an exercise out while the round is under way.
  const [entry, next] = itemIds
    .slice(passed)
    .flatMap((itemId) => day.entries.find(({ item }) => item.itemId === itemId) ?? []);

  if (!entry) {
    return (
      <Screen title={t("today.player.title")}>
        <EmptyState
          icon="check-circle"
          title={t("today.player.gone.title")}
          action={{ label: t("today.player.gone.action"), onPress: () => openTab("Today") }}
        />
      </Screen>
    );
  }

  const { itemId } = entry.item;
  const number = itemIds.indexOf(itemId) + 1;

  function moveOn(then: "next" | "record") {
    if (next) setPassed(number);
    if (then === "record") {
      const open = next ? StackActions.push : StackActions.replace;
      navigation.dispatch(open("VideoUpload", { planItemId: itemId }));
    } else if (!next) {
      navigation.goBack();
    }
  }

  return (
    <ExercisePlayer
      key={itemId}
      entry={entry}
      position={
        itemIds.length > 1 ? t("today.player.position", { number, total: itemIds.length }) : undefined
      }
      hasNext={next !== undefined}
      giveCue={giveCue}
      onEnd={moveOn}
    />
  );
}
