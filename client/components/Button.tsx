import { useState } from "react";
import { ActivityIndicator, Animated, type StyleProp, type ViewStyle } from "react-native";

import { radius, size, space, type ColorName } from "@/constants/theme";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";
import { springTo } from "@/lib/motion";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const inks = {
  primary: "onAccent",
  secondary: "text",
  plain: "accentText",
  dashed: "accentText",
  danger: "error",
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  icon?: IconName;
  /** Lower, with a smaller label: for headers, cards and rows. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers. It should contain the label. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  loading,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [scale] = useState(() => new Animated.Value(1));
  const ink = inks[variant];

  function press() {
    if (loading) return;
    haptics.tap();
    onPress();
  }

  return (
    <Animated.View style={[style, { transform: [{ scale }] }]}>
      <Touchable
        aria-busy={loading}
        onPress={press}
        onPressIn={() => springTo(scale, 0.98)}
        onPressOut={() => springTo(scale, 1)}
        style={[styles.button, styles[variant], compact && styles.compact]}
        {...rest}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} color={ink} size={compact ? 18 : size.icon} />
        )}
        <Text variant="section" color={ink} center style={[styles.label, compact && styles.compactLabel]}>
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15, lineHeight: 20 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  plain: {},
  dashed: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.accent },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.error },
}));
