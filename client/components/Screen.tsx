import type { ReactNode, Ref } from "react";
import { RefreshControl, ScrollView, View } from "react-native";

import { size, space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useEdgeInsets";
import { useRefresh } from "@/hooks/useRefresh";
import { makeStyles } from "@/hooks/useTheme";

import { AddButton } from "./AddButton";
import { Header, type HeaderProps } from "./Header";
import { AboveKeyboard } from "./Keyboard";

interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** Pass `false` for content that scrolls itself, such as a `List`. It then gets no padding either. */
  scroll?: boolean;
  /** How broad the content may grow on a wide screen. */
  width?: "form" | "readable" | "full";
  /** Docked below the content and above the keyboard. */
  footer?: ReactNode;
  add?: { label: string; onPress: () => void };
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** Room at the end of a list, so that the add button covers nothing. */
export const addButtonClearance = size.field + 2 * space.lg;

export function Screen(props: ScreenProps) {
  const { children, scroll = true, width = "readable", footer, add, onRefresh, scrollRef, ...header } = props;
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refresh = useRefresh(onRefresh);
  const column = [styles.column, styles[width]];
  const paddingBottom = (add ? addButtonClearance : space.xl) + (footer ? 0 : bottomInset);

  return (
    <View style={styles.screen}>
      <AboveKeyboard>
        <Header {...header} column={column} />
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <RefreshControl {...refresh} />}
              contentContainerStyle={[column, styles.content, { paddingBottom }]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, column]}>{children}</View>
          )}
          {add && <AddButton {...add} />}
        </View>
        {footer ? (
          <View style={[styles.dock, { paddingBottom: bottomInset }]}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  form: { maxWidth: size.formWidth },
  readable: { maxWidth: size.readableWidth },
  full: {},
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  dock: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
