import { ScrollView } from "react-native";

import { size, space, typography } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { makeStyles } from "@/hooks/useTheme";

import { Badge } from "./Badge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PageTabsProps<Value> {
  label: string;
  tabs: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs within a page. They belong last in a screen's `toolbar`, on the header's hairline. */
export function PageTabs<Value extends string>(props: PageTabsProps<Value>) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {props.tabs.map(({ value, label, badge }) => {
        const isOpen = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isOpen}
            onPress={() => props.onChange(value)}
            style={[styles.tab, !isWide && styles.narrow, isOpen && styles.open]}
          >
            <Text
              variant="label"
              color={isOpen ? "accentText" : "secondary"}
              style={!isWide && styles.narrowLabel}
            >
              {label}
            </Text>
            <Badge count={badge} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginBottom: -space.md },
  tabs: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  // Five tabs fit across a phone.
  narrow: { flexGrow: 1, justifyContent: "center", gap: 2, paddingHorizontal: space.xs },
  narrowLabel: { fontSize: typography.detail.fontSize },
  open: { borderBottomColor: colors.accent },
}));
