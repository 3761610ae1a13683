import type { ReminderWords } from "./reminders";

const CHECK_EVERY_MS = 20_000;
const TOO_LATE_MS = 60 * 60_000;

let timer: ReturnType<typeof setInterval> | undefined;

async function show({ title, body }: ReminderWords) {
  const worker = await navigator.serviceWorker?.getRegistration();
  // The tag makes one reminder of those that several open tabs raise.
  await worker?.showNotification(title, { body, tag: "reminder", icon: "/app/icon-512.png" });
}

/** A browser cannot schedule a notification, so these come only while the app is open in a tab. */
export const reminders = {
  reachClosedApp: false,
  async schedule(moments: readonly number[], words: ReminderWords) {
    clearInterval(timer);
    if (moments.length === 0) return;
    let waiting = moments;
    // Polled, because a long timeout stands still while the computer sleeps.
    timer = setInterval(() => {
      const now = Date.now();
      if (waiting.some((moment) => moment <= now && now - moment < TOO_LATE_MS)) show(words).catch(() => {});
      waiting = waiting.filter((moment) => moment > now);
    }, CHECK_EVERY_MS);
  },
  clear: async () => clearInterval(timer),
  /** The service worker brings the tab to the front. */
  onTap: (_listener: () => void) => () => {},
};
