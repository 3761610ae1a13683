import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";

import type { StackParams, TabName, TabParams } from "./types";

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Opens a tab from anywhere, closing the screens that were pushed over the tabs. */
export function openTab<Name extends TabName>(screen: Name, params?: TabParams[Name]) {
  navigationRef.dispatch(CommonActions.navigate("Tabs", { screen, params }, { pop: true }));
}
