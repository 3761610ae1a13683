import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { cues, type Cue } from "@shared/player/cues";

const files: Record<Cue, number> = {
  count: require("../../../assets/sounds/count.wav"),
  go: require("../../../assets/sounds/go.wav"),
  stop: require("../../../assets/sounds/stop.wav"),
  switch: require("../../../assets/sounds/switch.wav"),
  finished: require("../../../assets/sounds/finished.wav"),
};

const ignore = () => {};

/** A browser refuses sound until the page has been touched, and expo-audio leaves that refusal unhandled. */
const isAllowed = () => globalThis.navigator?.userActivation?.hasBeenActive ?? true;

/** Loads the player's cues. They sound over the patient's own music, and have a switch of their own. */
export function loadSounds() {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(ignore);
  const players = new Map(cues.map((cue) => [cue, createAudioPlayer(files[cue])]));
  return {
    play(cue: Cue) {
      const player = players.get(cue);
      if (!player || !isAllowed()) return;
      player
        .seekTo(0)
        .then(() => players.get(cue)?.play())
        .catch(ignore);
    },
    release() {
      players.forEach((player) => player.release());
      players.clear();
    },
  };
}
