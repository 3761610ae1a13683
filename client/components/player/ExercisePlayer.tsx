import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { titleOf } from "@/components/today/EntryCard";
import { askWhySkipped, logDone } from "@/components/today/logging";
import { useExercises } from "@/hooks/useExercises";
import type { DayEntry } from "@shared/adherence/due";
import type { Cue } from "@shared/player/cues";

import { ExercisePage } from "./ExercisePage";
import { FinishPage } from "./FinishPage";
import { pauseRun, useRun } from "./useRun";

interface ExercisePlayerProps {
  entry: DayEntry;
  position?: string;
  hasNext: boolean;
  giveCue: (cue: Cue) => void;
  onEnd: (then: "next" | "record") => void;
}

/** One exercise, from its first set to its log. */
export function ExercisePlayer({ entry, position, hasNext, giveCue, onEnd }: ExercisePlayerProps) {
  const { item } = entry;
  const navigation = useNavigation();
  const exercise = useExercises().byId.get(item.exerciseId);
  const title = titleOf(exercise);
  const { attempt, run, dispatch } = useRun(item, giveCue);
  const [isSaving, setSaving] = useState(false);

  useEffect(() => navigation.addListener("beforeRemove", () => pauseRun(item)), [navigation, item]);

  async function save(then: "next" | "record") {
    if (isSaving) return;
    setSaving(true);
    // A toast would cover the title of what comes next.
    const quietly = hasNext || then === "record";
    if (await logDone(item.itemId, title, { quietly })) onEnd(then);
    else setSaving(false);
  }

  function putOff() {
    pauseRun(item);
    onEnd("next");
  }

  function skip() {
    pauseRun(item);
    askWhySkipped(item.itemId, title, () => onEnd("next"));
  }

  if (run.finishedAt !== null || isSaving) {
    return (
      <FinishPage
        {...{ item, title, attempt, hasNext, isSaving }}
        onSave={(then) => void save(then)}
        onReopen={() => dispatch({ type: "reopen" })}
      />
    );
  }
  return (
    <ExercisePage
      {...{ item, run, dispatch, exercise, position }}
      onLater={hasNext ? putOff : undefined}
      onSkip={entry.state === "due" ? skip : undefined}
    />
  );
}
