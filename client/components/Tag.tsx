import { StyleSheet, View } from "react-native";

import { radius, space, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export function Tag({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, wash } = useTheme().tones[tone];
  return (
    // The outer row keeps the tag as narrow as its label, in a column too.
    <View style={styles.holder}>
      <View style={[styles.tag, { backgroundColor: wash }]}>
        {icon && <Icon name={icon} size={12} style={{ color: text }} />}
        <Text variant="tag" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: "row", maxWidth: "100%" },
  tag: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
