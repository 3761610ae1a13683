import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { Text } from "./Text";

interface SectionTitleProps {
  title: string;
  /** The small grey capitals that label a group of settings or fields. */
  caps?: boolean;
  action?: ReactNode;
}

export function SectionTitle({ title, caps, action }: SectionTitleProps) {
  return (
    <View style={styles.line}>
      <Text
        heading={2}
        variant={caps ? "caps" : "section"}
        color={caps ? "secondary" : "text"}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm, marginTop: space.sm },
  title: { flex: 1 },
});
