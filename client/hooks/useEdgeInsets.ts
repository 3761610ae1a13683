import { createContext, useContext } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

/** True above a tab bar, which keeps clear of the home bar on the screen's behalf. */
export const AboveTabBar = createContext(false);

export function useBottomInset() {
  const insets = useContext(SafeAreaInsetsContext);
  return useContext(AboveTabBar) ? 0 : (insets?.bottom ?? 0);
}
