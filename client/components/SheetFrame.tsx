import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, shadow, size, space } from "@/constants/theme";
import { makeUseIsNewest } from "@/hooks/useIsNewest";
import { useIsWide } from "@/hooks/useIsWide";
import { makeStyles } from "@/hooks/useTheme";
import { easeTo } from "@/lib/motion";

import { IconButton } from "./IconButton";
import { AboveKeyboard } from "./Keyboard";
import { Text } from "./Text";

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** Full height, with no scrolling or padding of its own: for a list that scrolls itself. */
  fill?: boolean;
  /** A broader dialog on a wide screen. */
  broad?: boolean;
}

const useIsTopSheet = makeUseIsNewest();

/** The look of a sheet. Screens use `Sheet`, which adds what opens on top of it. */
export function SheetFrame(props: SheetFrameProps & { overlay?: ReactNode }) {
  const { title, onClose, children, footer, fill, broad, overlay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const isOnTop = useIsTopSheet();
  const insets = useSafeAreaInsets();
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => easeTo(shown, 1), [shown]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [isWide ? 12 : 160, 0] });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={!isOnTop}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shown }]} />
      <AboveKeyboard>
        <View style={[styles.stage, isWide ? styles.centred : { paddingTop: insets.top + space.xl }]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isWide ? styles.dialog : { paddingBottom: insets.bottom },
              broad && styles.broad,
              fill && styles.fill,
              { transform: [{ translateY }] },
            ]}
          >
            {!isWide && <View style={styles.handle} />}
            <View style={styles.head}>
              <Text variant="heading" heading={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="x" label={t("common.close")} color="secondary" onPress={onClose} />
            </View>
            {fill ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </View>
      </AboveKeyboard>
      {overlay}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  centred: { justifyContent: "center", padding: space.xxl },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.formWidth,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.floating,
  },
  dialog: { borderRadius: radius.sheet, padding: space.sm },
  broad: { maxWidth: size.readableWidth },
  fill: { flex: 1 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg, gap: space.sm },
}));
