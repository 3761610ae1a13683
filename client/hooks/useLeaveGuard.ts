import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { confirmDiscard } from "@/lib/overlays";

/** Asks before a screen with unsaved input is left. Call the returned function before leaving after a save. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  // Closing or reloading a browser tab. A phone has no such event.
  useEffect(() => {
    if (!isDirty) return;
    const ask = (event: Event) => mayLeave.current || event.preventDefault();
    globalThis.addEventListener?.("beforeunload", ask);
    return () => globalThis.removeEventListener?.("beforeunload", ask);
  }, [isDirty]);

  return () => {
    mayLeave.current = true;
  };
}
