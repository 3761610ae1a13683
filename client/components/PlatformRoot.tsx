import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Appearance, AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { fontFiles } from "@/constants/fontFiles";
import { useTheme } from "@/hooks/useTheme";
import { followChosenLanguage } from "@/lib/i18n";
import { usePreferences } from "@/lib/preferences";

void preventAutoHideAsync();

/** What a phone needs around the app. The splash screen stays until the app can be drawn. */
export function PlatformRoot({ isReady, children }: { isReady: boolean; children: ReactNode }) {
  const { scheme } = useTheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const [hasFonts, fontError] = useFonts(fontFiles);
  const canDraw = isReady && (hasFonts || fontError !== null);

  useEffect(() => {
    if (canDraw) void hideAsync();
  }, [canDraw]);

  // So that the system's pickers and share sheet match.
  useEffect(
    () => Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    [appearance],
  );

  // Android keeps the app running when its language is changed.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", followChosenLanguage);
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          {canDraw && children}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
