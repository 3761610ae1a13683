import { localDateAt } from "@shared/dates";

import { useFormat } from "./useFormat";

const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Words for when something was sent, in the device's own time. */
export function useMoments() {
  const format = useFormat();
  const dateOf = (instant: string) => localDateAt(instant, deviceZone);
  const day = (instant: string) => format.day(dateOf(instant), dateOf(new Date().toISOString()));
  const time = (instant: string) => format.time(instant, deviceZone);
  return { dateOf, day, time, dayAndTime: (instant: string) => `${day(instant)}, ${time(instant)}` };
}
