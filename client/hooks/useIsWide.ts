import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

import { size } from "@/constants/theme";

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener("change", onChange);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get("window").width >= size.wideFrom;

/** Whether there is room for the sidebar and for two panes. Renders again only when that flips. */
export function useIsWide() {
  return useSyncExternalStore(subscribe, isWide);
}
