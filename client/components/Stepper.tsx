import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, size } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";
import { i18n } from "@/lib/i18n";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface StepperProps {
  /** Names the buttons: "Increase sets". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  /** Shown in place of the bare number: "3 sets". */
  text?: string;
  /** A field in place of the number. It serves the keyboard, so Tab skips the buttons. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  text,
  children,
}: StepperProps) {
  const styles = useStyles();

  const button = (direction: 1 | -1) => (
    <Touchable
      aria-label={i18n.t(direction > 0 ? "common.increase" : "common.decrease", { label })}
      disabled={direction > 0 ? value >= max : value <= min}
      tabIndex={children ? -1 : undefined}
      style={styles.target}
      onPress={() => {
        haptics.tap();
        onChange(Math.min(max, Math.max(min, value + direction * step)));
      }}
    >
      <View style={styles.circle}>
        <Icon name={direction > 0 ? "plus" : "minus"} size={16} />
      </View>
    </Touchable>
  );

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      {button(-1)}
      {children ?? (
        <Text variant="label" center aria-live="polite" style={styles.value}>
          {text ?? value}
        </Text>
      )}
      {button(1)}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: { flexDirection: "row", alignItems: "center" },
  target: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  circle: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  value: { minWidth: 28, flexShrink: 1, fontVariant: ["tabular-nums"] },
}));
