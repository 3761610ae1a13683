import { StyleSheet, View } from "react-native";

import { radius, size, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, tone = "accent", large }: { icon: IconName; tone?: Tone; large?: boolean }) {
  const { text, wash } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: wash }]}>
      <Icon name={icon} size={large ? 28 : size.icon} style={{ color: text }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.control,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: 64, height: 64, borderRadius: radius.card },
});
