import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { radius, shadow, size, space, type ColorName } from "@/constants/theme";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import { showMenu, type MenuItems } from "@/lib/overlays";

import { IconButton } from "./IconButton";
import { joinFacts, Text, type Facts } from "./Text";
import { Touchable } from "./Touchable";

interface ListCardProps {
  title: string;
  /** At the end of the title's line, which leaves the lines below their full width. No controls. */
  titleEnd?: ReactNode;
  facts?: Facts;
  onPress?: () => void;
  /** Built when the three dots are pressed. */
  menu?: () => MenuItems;
  /** `leading`, `trailing` and `children` are part of the pressed area, so they hold no controls. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
  /** Controls, below the pressed area. */
  footer?: ReactNode;
  selected?: boolean;
  edge?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListCard(props: ListCardProps) {
  const { title, onPress, menu, leading, trailing, children, footer, selected, edge, style, testID } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const facts = joinFacts(props.facts);
  const Main = onPress ? Touchable : View;
  return (
    <View
      testID={testID}
      style={[styles.card, selected && styles.selected, edge && { borderLeftColor: colors[edge] }, style]}
    >
      <View style={styles.line}>
        <Main
          {...(onPress && { onPress, "aria-current": selected })}
          style={[styles.main, menu && styles.besideMenu]}
        >
          {leading}
          <View style={styles.words}>
            <View style={styles.titleLine}>
              <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {props.titleEnd}
            </View>
            {facts !== "" && (
              <Text variant="detail" color="secondary">
                {facts}
              </Text>
            )}
            {children}
          </View>
          {trailing}
        </Main>
        {menu && (
          <IconButton
            icon="more-horizontal"
            color="secondary"
            label={i18n.t("common.actionsFor", { name: title })}
            onPress={() => showMenu({ title, items: menu() })}
            style={styles.menu}
          />
        )}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    boxShadow: shadow.card,
  },
  selected: { backgroundColor: colors.accentWash },
  line: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  besideMenu: { paddingRight: 0 },
  words: { flex: 1, gap: space.xs },
  titleLine: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  menu: { marginHorizontal: space.xs },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
}));
