// Writes the player's cues to assets/sounds. Run it with `npx tsx scripts/make-sounds.ts`.
import { writeFileSync } from "node:fs";

import type { Cue } from "../shared/player/cues";

const SAMPLE_RATE = 16_000;
const FADE_SECONDS = 0.008;

type Note = [hertz: number, seconds: number];

// Around 500 to 1,000 Hz: older ears lose the high tones first, and small speakers the low ones.
const tunes: Record<Cue, Note[]> = {
  count: [[659, 0.12]],
  go: [[988, 0.4]],
  stop: [
    [784, 0.16],
    [523, 0.34],
  ],
  switch: [
    [659, 0.12],
    [880, 0.12],
    [659, 0.12],
    [880, 0.2],
  ],
  finished: [
    [523, 0.14],
    [659, 0.14],
    [784, 0.14],
    [1047, 0.36],
  ],
};

function samplesOf([hertz, seconds]: Note) {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const angle = 2 * Math.PI * hertz * time;
    const loudness = Math.min(1, time / FADE_SECONDS) * Math.sqrt(1 - time / seconds);
    return loudness * (0.65 * Math.sin(angle) + 0.15 * Math.sin(2 * angle));
  });
}

/** Mono 16-bit PCM in a WAV container. */
function wavOf(samples: number[]) {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write("data", 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_767), 44 + 2 * index));
  return file;
}

for (const [cue, notes] of Object.entries(tunes)) {
  writeFileSync(`assets/sounds/${cue}.wav`, wavOf(notes.flatMap(samplesOf)));
}
