import { lightFormat } from "date-fns/lightFormat";
import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { localDateAt } from "@shared/dates";

const CHECK_EVERY_MS = 15_000;

/** Without a zone, the date on this device's own calendar. */
export function currentDateIn(timeZone?: string) {
  const now = new Date();
  return timeZone ? localDateAt(now, timeZone) : lightFormat(now, "yyyy-MM-dd");
}

// Polled, because a timer set for midnight knows nothing of sleep, travel or a corrected clock.
function subscribe(check: () => void) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener("change", check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today's date, which moves on at midnight and when the app returns to the foreground. */
export function useLocalDate(timeZone?: string) {
  const read = useCallback(() => currentDateIn(timeZone), [timeZone]);
  return useSyncExternalStore(subscribe, read);
}
