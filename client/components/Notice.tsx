import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted note within the page. The error tone is announced by screen readers. */
export function Notice({ message, tone = "accent", icon, children }: NoticeProps) {
  const { text, wash } = useTheme().tones[tone];
  const isError = tone === "error";
  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: wash, borderColor: `${text}40` }]}
    >
      <Icon name={icon ?? (isError ? "alert-circle" : "info")} style={{ color: text }} />
      <View style={styles.words}>
        <Text variant="row">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  words: { flex: 1, gap: space.sm },
});
