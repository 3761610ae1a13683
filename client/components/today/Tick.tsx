import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Checkbox } from "@/components/Checkbox";
import { SteadyTaps } from "@/components/SteadyTaps";

/** For an exercise that is due again the same day, whose box empties after each tick. */
const SHOWN_AT_LEAST_MS = 350;
const LONGEST_FRAME_MS = 100;

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** No frame comes while the app is leaving for the background, so the wait for one is limited. */
const nextPaint = () =>
  Promise.race([
    new Promise((resolve) => requestAnimationFrame(resolve)).then(() => wait(0)),
    wait(LONGEST_FRAME_MS),
  ]);

interface TickProps {
  label: string;
  checked: boolean;
  onToggle: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** The box fills a frame ahead of the rest of the screen, which an old phone takes longer to work out. */
export function Tick({ label, checked, onToggle, style }: TickProps) {
  const [isFresh, setFresh] = useState(false);

  async function press() {
    if (isFresh) return;
    if (checked) return onToggle();
    setFresh(true);
    await Promise.all([nextPaint().then(onToggle), wait(SHOWN_AT_LEAST_MS)]);
    setFresh(false);
  }

  const isFilled = checked || isFresh;
  return (
    <SteadyTaps meaning={String(isFilled)} style={style}>
      <Checkbox large hideLabel label={label} checked={isFilled} onChange={() => void press()} />
    </SteadyTaps>
  );
}
