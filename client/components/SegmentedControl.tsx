import { View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of a few, all in view. */
export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, icon }) => {
        const isChosen = value === props.value;
        const ink = isChosen ? "accentText" : "text";
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {icon && <Icon name={icon} size={18} color={ink} />}
            <Text variant="label" color={ink} center style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.field,
    minWidth: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
