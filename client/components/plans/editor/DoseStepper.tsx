import { memo, useState } from "react";
import { TextInput, View } from "react-native";

import { Stepper } from "@/components/Stepper";
import { Text } from "@/components/Text";
import { fonts, radius, size, space } from "@/constants/theme";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import type { Dose } from "@shared/api/plans";
import { planLimits } from "@shared/plans/vocabulary";

const limits = { ...planLimits, perWeek: 7 };
type CountField = "sets" | "reps" | "holdSeconds" | "perWeek" | "timesPerDay";

/** Longer holds move in longer steps, and land on round numbers. */
function nextHold(seconds: number, direction: number) {
  const from = direction > 0 ? seconds : seconds - 1;
  const step = from < 10 ? 1 : from < 60 ? 5 : from < 120 ? 15 : 30;
  return (Math.floor(from / step) + (direction > 0 ? 1 : 0)) * step;
}

interface DoseStepperProps {
  field: CountField;
  value: number;
  onChange: (dose: Partial<Dose>) => void;
}

/** One number of a dose: stepped by its buttons or the arrow keys, or typed. */
export const DoseStepper = memo(function DoseStepper({ field, value, onChange }: DoseStepperProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [typed, setTyped] = useState<string | null>(null);
  const label = i18n.t(`plans.dose.${field}`);
  const max = limits[field];

  function set(count: number) {
    const within = Math.min(max, Math.max(1, count));
    // Another number of days no longer fits the fixed ones.
    if (within !== value) onChange({ [field]: within, ...(field === "perWeek" && { weekdays: null }) });
  }

  function step(direction: number) {
    setTyped(null);
    set(field === "holdSeconds" ? nextHold(value, direction) : value + direction);
  }

  function type(text: string) {
    const digits = text.replace(/\D/g, "");
    setTyped(Number(digits) > max ? null : digits);
    if (Number(digits) > 0) set(Number(digits));
  }

  return (
    <View style={styles.column}>
      <Text aria-hidden variant="tag" color="secondary" center>
        {label}
      </Text>
      <View>
        <View style={styles.pill} />
        <Stepper label={label} value={value} min={1} max={max} onChange={(next) => step(next - value)}>
          <TextInput
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={1.3}
            value={typed ?? String(value)}
            onChangeText={type}
            onBlur={() => setTyped(null)}
            onKeyPress={(event) => {
              const direction = { ArrowUp: 1, ArrowDown: -1 }[event.nativeEvent.key];
              if (!direction) return;
              event.preventDefault();
              step(direction);
            }}
            style={[styles.input, value > 99 && styles.long, value > 999 && styles.longest]}
          />
        </Stepper>
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  column: { alignItems: "center", paddingTop: space.xs },
  // Shows which two buttons belong to a number.
  pill: { position: "absolute", inset: 3, borderRadius: radius.round, backgroundColor: colors.inset },
  input: {
    position: "relative",
    width: 26,
    height: size.target,
    padding: 0,
    borderRadius: radius.control,
    textAlign: "center",
    fontFamily: fonts.semiBold,
    fontSize: 16,
    color: colors.text,
  },
  longest: { width: size.target },
  long: { fontSize: 12 },
}));
