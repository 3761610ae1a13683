import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export interface ReminderWords {
  title: string;
  body: string;
  /** The name under which Android's settings list them. */
  channel: string;
}

const channelId = "reminders";
const prefix = "reminder/";

async function replaceWaiting(moments: readonly number[], words?: ReminderWords) {
  const wanted = new Map(moments.map((moment) => [`${prefix}${moment}`, moment]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!identifier.startsWith(prefix)) continue;
    const isKept = content.title === words?.title && wanted.delete(identifier);
    if (!isKept) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (!words || wanted.size === 0) return;
  if (Platform.OS === "android") {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { name: words.channel, importance });
  }
  for (const [identifier, date] of wanted) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: words.title, body: words.body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  }
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, or a slow one could bring back what a later one has cancelled. */
function inTurn(change: () => Promise<void>) {
  const done = lastChange.then(change);
  lastChange = done.catch(() => {});
  return done;
}

/** The system holds them, so they come with the app closed and without a connection. */
export const reminders = {
  reachClosedApp: true,
  /** Makes these the only reminders that wait. */
  schedule: (moments: readonly number[], words: ReminderWords) =>
    inTurn(() => replaceWaiting(moments, words)),
  clear: () => inTurn(() => replaceWaiting([])),
  onTap(listener: () => void) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
      if (notification.request.identifier.startsWith(prefix)) listener();
    });
    return () => subscription.remove();
  },
};
