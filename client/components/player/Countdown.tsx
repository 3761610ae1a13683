import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { msLeft, secondsLeft, type Timer } from "@shared/player/run";

const REDRAW_EVERY_MS = 200;

const clockText = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** The draining line and the time left. Only this part renders while a timer runs. */
export function Countdown({ timer, children }: { timer: Timer; children: ReactNode }) {
  const [now, setNow] = useState(Date.now);
  const isRunning = timer.pausedAt === null;
  useEffect(() => {
    if (!isRunning) return;
    const clock = setInterval(() => setNow(Date.now()), REDRAW_EVERY_MS);
    return () => clearInterval(clock);
  }, [isRunning]);

  return (
    <>
      <ProgressBar
        height={6}
        value={msLeft(timer, now) / timer.totalMs}
        color={timer.kind === "hold" ? "success" : "accent"}
      />
      <Stack row>
        {children}
        <Text role="timer" variant="figure" maxFontSizeMultiplier={1} style={styles.time}>
          {clockText(secondsLeft(timer, now))}
        </Text>
      </Stack>
    </>
  );
}

// Read from the floor, an arm's length away.
const styles = StyleSheet.create({ time: { fontSize: 44, lineHeight: 50 } });
