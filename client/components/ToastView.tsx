import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, shadow, size, space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/useIsCramped";
import { useTheme } from "@/hooks/useTheme";
import { easeTo } from "@/lib/motion";
import { hideToast, type Toast } from "@/lib/overlays";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const icons = { success: "check-circle", error: "alert-circle", neutral: "info" } as const;

export function ToastView({ toast: { message, tone, action } }: { toast: Toast }) {
  const { t } = useTranslation();
  const { text, wash } = useTheme().tones[tone];
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(-space.xl));
  useEffect(() => easeTo(translateY, 0), [translateY]);
  const isStacked = useIsCramped() && action !== undefined;
  const lingers = action || tone === "error";

  return (
    <Animated.View
      role={tone === "error" ? "alert" : "status"}
      pointerEvents={lingers ? "box-none" : "none"}
      style={[styles.place, { top: top + space.sm, transform: [{ translateY }] }]}
    >
      <View
        style={[
          styles.toast,
          isStacked && styles.stacked,
          { backgroundColor: wash, borderColor: `${text}55` },
        ]}
      >
        {!isStacked && <Icon name={icons[tone]} style={{ color: text }} />}
        <Text variant="row" style={[styles.message, isStacked && styles.ownLine]}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
        {lingers && <IconButton icon="x" color="secondary" label={t("common.dismiss")} onPress={hideToast} />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: space.lg, right: space.lg, alignItems: "center" },
  toast: {
    maxWidth: "100%",
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    boxShadow: shadow.floating,
  },
  stacked: { width: "100%", flexWrap: "wrap", justifyContent: "space-between" },
  ownLine: { width: "100%", paddingLeft: space.sm, paddingBottom: 0 },
  message: { flexShrink: 1, maxWidth: 440, padding: space.md },
  action: { minHeight: size.field, justifyContent: "center", paddingHorizontal: space.sm },
  actionLabel: { textDecorationLine: "underline" },
});
