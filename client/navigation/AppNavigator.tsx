import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PatientUpkeep } from "@/components/today/PatientUpkeep";
import { useMe } from "@/hooks/useAccount";
import { AboveTabBar } from "@/hooks/useEdgeInsets";
import { useIsWide } from "@/hooks/useIsWide";
import { useNotificationTaps } from "@/hooks/useNotifications";
import { useTheme } from "@/hooks/useTheme";

import { areaOf, destinationIcons, type Area, type Destination } from "./areas";
import { forgetWantedPath, linkingFor, stateAfterSignIn, useInvite } from "./linking";
import { navigationRef } from "./navigationRef";
import { openNotification } from "./openNotification";
import { screens } from "./screens";
import { Sidebar } from "./Sidebar";
import { TabBar } from "./TabBar";
import type { StackParams, TabParams } from "./types";

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();
const ownHeader = { headerShown: false };

/** Routes by role and state. A change of either starts the navigation afresh. */
export function AppNavigator() {
  const me = useMe();
  useNotificationTaps(openNotification);
  return <AreaNavigator key={`${me?.id} ${me?.state}`} area={areaOf(me)} isSignedIn={me !== null} />;
}

function AreaNavigator({ area, isSignedIn }: { area: Area; isSignedIn: boolean }) {
  const { t } = useTranslation();
  const hasTabs = area.tabs.length > 0;
  const hasSidebar = useIsWide() && hasTabs;
  const { left, right } = useSafeAreaInsets();
  const [linking] = useState(() => linkingFor(area));
  const [initialState] = useState(() => (isSignedIn ? stateAfterSignIn(area) : undefined));
  const theme = useNavigationTheme();

  useEffect(() => {
    if (isSignedIn) forgetWantedPath();
    if (hasTabs) useInvite.setState({ code: null });
  }, [isSignedIn, hasTabs]);

  // A browser keeps titles in its history, so they never name a patient.
  const pageTitle = (name = "") =>
    (name in destinationIcons ? `${t(`common.nav.${name as Destination}`)} · ` : "") + t("common.appName");

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      theme={theme}
      documentTitle={{ formatter: (_, route) => pageTitle(route?.name) }}
    >
      <Stack.Navigator
        screenOptions={ownHeader}
        layout={({ state, children }) => (
          <View style={[styles.panes, { paddingLeft: left, paddingRight: right }]}>
            {hasSidebar && <Sidebar area={area} state={state} />}
            <View role="main" style={styles.main}>
              {children}
            </View>
          </View>
        )}
      >
        {hasTabs && <Stack.Screen name="Tabs">{() => <AreaTabs area={area} />}</Stack.Screen>}
        {[...area.stack, ...area.more].map((name) => (
          <Stack.Screen key={name} name={name} component={screens[name].component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function AreaTabs({ area }: { area: Area }) {
  const isWide = useIsWide();

  // Once the first screen has settled, the other tabs are fetched so that they open at once.
  useEffect(() => {
    const timer = setTimeout(
      () => void Promise.allSettled(area.tabs.map((name) => screens[name].load())),
      2000,
    );
    return () => clearTimeout(timer);
  }, [area]);

  return (
    <AboveTabBar value={!isWide}>
      {area.tabs.includes("Today") && <PatientUpkeep />}
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={ownHeader}
        tabBar={(props) => !isWide && <TabBar area={area} {...props} />}
      >
        {area.tabs.map((name) => (
          <Tabs.Screen key={name} name={name} component={screens[name].component} />
        ))}
      </Tabs.Navigator>
    </AboveTabBar>
  );
}

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, primary: colors.accent, background: colors.page, card: colors.card },
    };
  }, [scheme, colors]);
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
});
