import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { makeStyles } from "@/hooks/useTheme";
import { destinationIcons } from "@/navigation/areas";

import { IconButton } from "./IconButton";
import { joinFacts, Text, type Facts } from "./Text";

export interface HeaderProps {
  title: string;
  facts?: Facts;
  /** A pushed screen gets a back button by itself. Pass `false` for none, or what it should do instead. */
  back?: false | (() => void);
  /** Icon buttons or a compact button, at the right. */
  actions?: ReactNode;
  /** Search, chips or tabs that stay in view below the title. */
  toolbar?: ReactNode;
}

function useGoBack() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === "stack" && state.routes[0]?.key !== route?.key;
  const isInSidebar =
    useIsWide() &&
    state?.routes[0]?.name === "Tabs" &&
    state.routes[1]?.key === route?.key &&
    String(route?.name) in destinationIcons;
  return isPushed && !isInSidebar && (() => navigation?.goBack());
}

export function Header(props: HeaderProps & { column?: StyleProp<ViewStyle> }) {
  const { title, actions, toolbar, column } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const back = props.back ?? goBack;
  const facts = joinFacts(props.facts);
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.content, column]}>
        <View style={styles.line}>
          {back && (
            <IconButton icon="arrow-left" label={t("common.back")} large onPress={back} style={styles.back} />
          )}
          <View style={styles.words}>
            {/* Beside a back button there is less room, and the title is often a long name. */}
            <Text
              variant={back ? "heading" : "title"}
              heading={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {facts !== "" && (
              <Text variant={back ? "detail" : "row"} color="secondary">
                {facts}
              </Text>
            )}
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {toolbar}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  line: { minHeight: size.field, flexDirection: "row", alignItems: "center", gap: space.xs },
  back: { marginLeft: -space.md },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.xs },
}));
