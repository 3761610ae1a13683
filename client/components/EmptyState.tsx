import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, type Tone } from "@/constants/theme";

import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  tone?: Tone;
  /** Further buttons, below the main one. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, tone, children }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone={tone} large />
      <Text variant="heading" heading={2} center style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" center>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  title: { marginTop: space.md },
  actions: { alignSelf: "stretch", gap: space.md, marginTop: space.lg },
});
