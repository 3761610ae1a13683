import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { confirmDiscard } from "@/lib/overlays";

/** Asks before a screen with unsaved input is left. Call the returned function before leaving after a save. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    mayLeave.current = true;
  };
}
