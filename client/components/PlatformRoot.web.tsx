import { loadAsync } from "expo-font";
import { useLayoutEffect, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableScreens } from "react-native-screens";

import { fontFiles } from "@/constants/fontFiles";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";

// Nothing waits for the fonts: text is drawn in the system's font until they arrive.
loadAsync(fontFiles).catch(() => {});

// Takes the tabs that are not open out of the page, and so out of the keyboard's way.
enableScreens();

// Without a first guess, the provider draws nothing until it has measured.
const initialMetrics = {
  frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function PlatformRoot({ isReady, children }: { isReady: boolean; children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const language = useLanguage();

  useLayoutEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.dataset.scheme = scheme;
    page.style.colorScheme = scheme;
    document.body.style.background = colors.page;
  }, [language, scheme, colors]);

  return isReady && <SafeAreaProvider initialMetrics={initialMetrics}>{children}</SafeAreaProvider>;
}
