import { QueryClientProvider } from "@tanstack/react-query";
import { StyleSheet, useColorScheme, View } from "react-native";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { OverlayHost } from "@/components/OverlayHost";
import { PlatformRoot } from "@/components/PlatformRoot";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { themes } from "@/constants/theme";
import { useSessionStatus } from "@/hooks/useAccount";
import { ThemeContext } from "@/hooks/useTheme";
import "@/lib/i18n";
// Modules load on first use, which would be too late for the system's answer about motion.
import "@/lib/motion";
import { usePreferences } from "@/lib/preferences";
import { queryClient } from "@/lib/queryClient";
import { AppNavigator } from "@/navigation/AppNavigator";

export function App() {
  const systemScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const theme = (appearance === "system" ? systemScheme : appearance) === "dark" ? themes.dark : themes.light;
  const isReady = useSessionStatus() !== "loading";

  return (
    <ThemeContext value={theme}>
      <QueryClientProvider client={queryClient}>
        <PlatformRoot isReady={isReady}>
          <View style={[styles.fill, { backgroundColor: theme.colors.page }]}>
            <ErrorBoundary>
              <SyncBanner>
                <AppNavigator />
              </SyncBanner>
            </ErrorBoundary>
            <OverlayHost />
          </View>
        </PlatformRoot>
      </QueryClientProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
