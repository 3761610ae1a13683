import { View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Only the box shows; screen readers still get the label. */
  hideLabel?: boolean;
  /** The big tick box of an exercise or a set. */
  large?: boolean;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, hideLabel, large, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      style={[styles.target, hideLabel && styles.alone]}
      onPress={() => {
        haptics.tick();
        onChange(!checked);
      }}
    >
      <View style={[styles.box, large && styles.large, checked && styles.checked]}>
        {checked && <Icon name="check" size={large ? 24 : 18} color="onStatus" />}
      </View>
      {!hideLabel && (
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: size.field,
    minWidth: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: radius.control,
  },
  alone: { justifyContent: "center" },
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  large: { width: 40, height: 40, borderRadius: radius.control },
  checked: { backgroundColor: colors.success, borderColor: colors.success },
  label: { flexShrink: 1 },
}));
