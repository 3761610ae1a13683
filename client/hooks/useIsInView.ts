import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export const useIsForeground = () =>
  useSyncExternalStore(subscribe, () => !["background", "inactive"].includes(AppState.currentState));

/** Whether this screen is the one that the user has before them. */
export function useIsInView() {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
