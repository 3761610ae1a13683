import type { Notification as AppNotification } from "@shared/api/notifications";

const isSupported = () => "Notification" in window && "serviceWorker" in navigator;
const registration = async () => (isSupported() ? navigator.serviceWorker.getRegistration() : undefined);

async function permission() {
  if (!isSupported()) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

// Through the service worker, since Chrome on Android allows no other way.
export const localNotifications = {
  platform: "web",
  async start() {},
  permission,
  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
    return permission();
  },
  async raise(title: string, notification: AppNotification) {
    const tag = `${notification.kind}/${notification.patientId}`;
    await (
      await registration()
    )?.showNotification(title, { tag, data: notification, icon: "/app/icon-512.png" });
  },
  onTap(listener: (notification: AppNotification) => void) {
    const report = ({ data }: MessageEvent) => data?.tapped && listener(data.tapped);
    navigator.serviceWorker?.addEventListener("message", report);
    return () => navigator.serviceWorker?.removeEventListener("message", report);
  },
  setBadge: async (count: number) => navigator.setAppBadge?.(count),
  async dismissAll() {
    (await (await registration())?.getNotifications())?.forEach((shown) => shown.close());
  },
};
