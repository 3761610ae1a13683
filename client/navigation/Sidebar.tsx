import { getFocusedRouteNameFromRoute, StackActions, type NavigationState } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, size, space } from "@/constants/theme";
import { useMe } from "@/hooks/useAccount";
import { makeStyles } from "@/hooks/useTheme";

import { destinationIcons, type Area, type Destination } from "./areas";
import { navigationRef, openTab } from "./navigationRef";
import { useBadges } from "./useBadges";

const homeOf: Record<string, Destination | undefined> = {
  PatientDetail: "Patients",
  PlanEditor: "Patients",
  PlanDetail: "Patients",
  TemplateEditor: "Templates",
  Chat: "Chats",
  VideoReview: "Videos",
  AppointmentEditor: "Calendar",
  InvoiceEditor: "Invoices",
};

/** Takes the place of the tab bar and the More screen on a wide screen, beside pushed screens too. */
export function Sidebar({ area, state }: { area: Area; state: NavigationState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const badges = useBadges(area);
  const { top } = useSafeAreaInsets();
  const [tabs, firstPushed] = state.routes;
  const current =
    area.more.find((name) => name === firstPushed?.name) ??
    (firstPushed && homeOf[firstPushed.name]) ??
    (tabs && getFocusedRouteNameFromRoute(tabs)) ??
    area.tabs[0];

  function openAlone(name: Area["more"][number]) {
    if (!tabs) return;
    if (firstPushed?.name === name) return navigationRef.dispatch(StackActions.popTo(name));
    navigationRef.dispatch({
      type: "RESET",
      payload: { index: 1, routes: [tabs, { name }] },
      target: state.key,
    });
  }

  function item(name: Destination, open: () => void) {
    const label = t(`common.nav.${name}`);
    const count = badges[name];
    const isOpen = name === current;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isOpen}
        aria-label={count ? t("common.withNew", { label, count }) : label}
        onPress={open}
        style={[styles.item, isOpen && styles.open]}
      >
        <Icon name={destinationIcons[name]} color={isOpen ? "accentText" : "secondary"} />
        <Text variant={isOpen ? "label" : "row"} color={isOpen ? "accentText" : "text"} style={styles.grow}>
          {label}
        </Text>
        <Badge count={count} />
      </Touchable>
    );
  }

  return (
    <View role="navigation" aria-label={t("common.nav.main")} style={[styles.sidebar, { paddingTop: top }]}>
      <View style={styles.brand}>
        <Logo size={36} />
        <Text variant="cardTitle" numberOfLines={2} style={styles.grow}>
          {me?.practice?.name}
        </Text>
      </View>
      <ScrollView role="tablist" contentContainerStyle={styles.items}>
        {area.tabs.filter((name) => name !== "More").map((name) => item(name, () => openTab(name)))}
        <View style={styles.divider} />
        {area.more.map((name) => item(name, () => openAlone(name)))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: {
    width: size.sidebar,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  brand: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  items: { padding: space.sm, gap: 2 },
  item: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  open: { backgroundColor: colors.accentWash },
  grow: { flex: 1 },
  divider: { height: 1, margin: space.sm, backgroundColor: colors.divider },
}));
