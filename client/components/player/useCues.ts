import { useCallback, useEffect, useRef } from "react";

import { loadSounds } from "@/lib/device/sounds";
import { haptics } from "@/lib/haptics";
import { createUserStore } from "@/lib/userStore";
import type { Cue } from "@shared/player/cues";

export const useSoundChoice = createUserStore("playerSound", { isOn: true });

const buzzes: Record<Cue, keyof typeof haptics> = {
  count: "tap",
  go: "tick",
  stop: "success",
  switch: "success",
  finished: "success",
};

/** Gives a cue as a buzz and, unless it is turned off, as a sound. */
export function useCues() {
  const sounds = useRef<ReturnType<typeof loadSounds>>(null);
  useEffect(() => {
    const loaded = (sounds.current = loadSounds());
    return () => loaded.release();
  }, []);
  return useCallback((cue: Cue) => {
    haptics[buzzes[cue]]();
    if (useSoundChoice.getState().isOn) sounds.current?.play(cue);
  }, []);
}
