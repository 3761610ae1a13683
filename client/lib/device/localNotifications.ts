import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { Notification } from "@shared/api/notifications";

export type Permission = "granted" | "denied" | "undetermined";

const channelId = "updates";

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const localNotifications = {
  platform: Platform.OS as "ios" | "android" | "web",
  async start(channelName: string) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    // Android asks for permission only once there is a channel.
    if (Platform.OS !== "android") return;
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(channelId, { name: channelName, importance });
  },
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    if ((await localNotifications.permission()) === "denied") await Linking.openSettings();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async raise(title: string, notification: Notification) {
    await Notifications.scheduleNotificationAsync({
      // One for each kind and patient, so that ten messages are not ten banners.
      identifier: `${notification.kind}/${notification.patientId}`,
      content: { title, data: { notification } },
      trigger: Platform.OS === "android" ? { channelId } : null,
    });
  },
  /** Also reports the tap that started the app. */
  onTap(listener: (notification: Notification) => void) {
    const report = (response: Notifications.NotificationResponse | null) => {
      const tapped = response?.notification.request.content.data?.notification;
      if (!tapped) return;
      Notifications.clearLastNotificationResponse();
      listener(tapped as Notification);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
  setBadge: async (count: number) => void (await Notifications.setBadgeCountAsync(count)),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
