import { shares } from "../vector";
import type { Motion } from "./motion";

/** A point in a movement. */
export interface Moment {
  stretch: number;
  share: number;
  /** From 0 to 1 while a hold pulses. */
  pulse?: number;
}

export interface Frame extends Moment {
  milliseconds: number;
}

const MOST_FRAMES = 52;
const FRAME_MILLISECONDS = 75;
const durations = { quick: 500, usual: 1200, hold: 1200, slow: 2800 };

const ease = (share: number) => (1 - Math.cos(share * Math.PI)) / 2;

export const keyMoment = (key: number): Moment =>
  key === 0 ? { stretch: 0, share: 0 } : { stretch: key - 1, share: 1 };

/** The frames of one loop. A pause is a single long frame, which costs almost nothing in the file. */
export function timeline({ movement: { play }, keys, stretches }: Motion): Frame[] {
  const retraces = stretches < keys.length && play !== "once";
  const mostPerStretch = Math.max(5, Math.floor(MOST_FRAMES / (stretches * (retraces ? 2 : 1))));
  const pulses = (moment: Moment) =>
    [0, 1, 2].flatMap(() =>
      [0.15, 0.5, 0.85, 1, 0.5, 0].map((pulse) => ({ ...moment, pulse, milliseconds: 160 })),
    );

  function travel(stretch: number, duration: number, backwards: boolean): Frame[] {
    const count = Math.min(mostPerStretch, 22, Math.round(duration / FRAME_MILLISECONDS));
    return shares(count)
      .slice(1)
      .map((time) => {
        const share = play === "circle" ? time : ease(time);
        return { stretch, share: backwards ? 1 - share : share, milliseconds: Math.round(duration / count) };
      });
  }

  if (stretches === 0) return pulses(keyMoment(0));
  const frames: Frame[] = play === "circle" ? [] : [{ ...keyMoment(0), milliseconds: 500 }];
  const paceOf = (stretch: number) => keys[stretch + 1]?.pace ?? "usual";
  for (let stretch = 0; stretch < stretches; stretch++) {
    const pace = paceOf(stretch);
    const isLast = stretch === keys.length - 2;
    frames.push(...travel(stretch, play === "circle" ? 2600 / stretches : durations[pace], false));
    const arrival = frames.at(-1)!;
    if (pace === "hold" || (play === "hold" && isLast)) frames.push(...pulses(arrival));
    else if (play === "sequence") arrival.milliseconds += 700;
    else if (play !== "circle" && isLast && pace !== "quick") arrival.milliseconds += 450;
  }
  for (let stretch = stretches - 1; retraces && stretch >= 0; stretch--) {
    const pace = play === "slow-back" ? "slow" : paceOf(stretch) === "quick" ? "quick" : "usual";
    frames.push(...travel(stretch, durations[pace], true));
  }
  return frames;
}
