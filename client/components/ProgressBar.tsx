import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radius, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Leave it out where the figure stands beside the bar; screen readers then skip the bar. */
  label?: string;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, label, color = "accent", height = 8, style }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: "progressbar",
            "aria-label": label,
            "aria-valuemin": 0,
            "aria-valuemax": 100,
            "aria-valuenow": percent,
          }
        : { "aria-hidden": true })}
      style={[styles.rounded, { height, backgroundColor: colors.track }, style]}
    >
      <View style={[styles.rounded, { height, width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ rounded: { borderRadius: radius.round } });
