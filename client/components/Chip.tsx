import type { ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";

import { radius, size, space } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { makeStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only acts. */
  selected?: boolean;
  icon?: IconName;
  count?: number;
  disabled?: boolean;
  "aria-label"?: string;
}

const pressedState = (selected?: boolean) =>
  Platform.select<object>({ web: { "aria-pressed": selected }, default: { "aria-selected": selected } });

export function Chip({ label, selected, icon, count, ...rest }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? "onAccent" : "text";
  return (
    <Touchable {...pressedState(selected)} style={styles.target} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="row" color={ink} style={styles.label}>
          {label}
          {count !== undefined && (
            <Text variant="label" color={selected ? ink : "secondary"}>{` · ${count}`}</Text>
          )}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls sideways past the gutter on a phone. It wraps when wide, as a mouse cannot swipe. */
export function ChipRow({ label, wrap, children }: { label?: string; wrap?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  if (wrap ?? isWide) {
    return (
      <View role="group" aria-label={label} style={styles.wrapping}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: size.target,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  chip: {
    minHeight: size.chip,
    minWidth: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { gap: space.sm, paddingHorizontal: space.lg },
}));
