import { View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/useIsCramped";
import { makeStyles } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  icon?: IconName;
  /** Only the switch shows; screen readers still get the label. */
  hideLabel?: boolean;
  disabled?: boolean;
}

/** A labelled switch whose whole line can be pressed. */
export function Toggle({ label, value, onChange, hint, icon, hideLabel, disabled }: ToggleProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      style={styles.line}
      onPress={() => {
        haptics.tap();
        onChange(!value);
      }}
    >
      {icon && !isCramped && <IconTile icon={icon} />}
      {!hideLabel && (
        <View style={styles.words}>
          <Text variant="label">{label}</Text>
          {hint ? (
            <Text variant="detail" color="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent, alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
}));
