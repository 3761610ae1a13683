import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";

import { isFinished, useAttempts } from "@/hooks/useAttempts";
import { useExercises } from "@/hooks/useExercises";
import type { Day, dayOf } from "@shared/adherence/due";

import type { KeptSections } from "./DayList";
import { titleOf, type EntryActions } from "./EntryCard";
import { openPlayer, showEntryMenu } from "./entryMenu";
import { logDone, untick } from "./logging";

/** What Today's cards do. The actions never change, so that a tick renders only its own card. */
export function useEntryActions(day: Day, history: Parameters<typeof dayOf>[0]) {
  const { byId } = useExercises();
  const [keptIn, setKeptIn] = useState<KeptSections>({});
  const latest = useRef({ day, history, byId });
  useLayoutEffect(() => {
    latest.current = { day, history, byId };
  });

  useFocusEffect(
    useCallback(() => {
      // An exercise that was finished in the player counts, also if the patient left without saving.
      const { history, byId } = latest.current;
      for (const [itemId, attempt] of Object.entries(useAttempts.getState().byItem)) {
        if (!isFinished(attempt)) continue;
        const item = history.plans.flatMap((plan) => plan.revisions).find((item) => item.itemId === itemId);
        if (item) void logDone(itemId, titleOf(byId.get(item.exerciseId)));
      }
      return () => setKeptIn({});
    }, []),
  );

  const actions = useMemo((): EntryActions => {
    function find(itemId: string) {
      const { day, byId } = latest.current;
      const entry = day.entries.find(({ item }) => item.itemId === itemId);
      return { entry, title: titleOf(entry && byId.get(entry.item.exerciseId)) };
    }
    return {
      open: openPlayer,
      async toggle(itemId) {
        const { entry, title } = find(itemId);
        if (!entry) return;
        // A card stays where it was tapped until the screen is left, or the next would slide under the finger.
        setKeptIn((kept) => ({ [itemId]: entry.state, ...kept }));
        await (entry.state === "done" ? untick(entry, title) : logDone(itemId, title));
      },
      showMenu(itemId) {
        const { entry, title } = find(itemId);
        if (entry) showEntryMenu(entry, title, latest.current.history, latest.current.day.date);
      },
    };
  }, []);

  return { actions, keptIn };
}
