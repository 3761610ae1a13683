import { useUnread } from "@/hooks/useNotifications";
import type { Role } from "@shared/api/accounts";
import { notificationKinds, type NotificationKind } from "@shared/notificationKinds";

import type { Area, Destination } from "./areas";

const badgedDestinations: Record<Role, Partial<Record<NotificationKind, Destination>>> = {
  therapist: {
    message: "Chats",
    video_submitted: "Videos",
    appointment_requested: "Calendar",
    appointment_changed: "Calendar",
  },
  patient: {
    plan_assigned: "Today",
    plan_changed: "Today",
    message: "MyChat",
    video_feedback: "MyVideos",
    appointment_changed: "MyAppointments",
    invoice_issued: "MyInvoices",
  },
};

/** Unread notifications by destination. Each screen clears its own with `useMarkRead`. */
export function useBadges(area: Area) {
  const destinations = badgedDestinations[area.tabs.includes("Today") ? "patient" : "therapist"];
  const counts: Partial<Record<Destination, number>> = {};
  for (const { kind } of useUnread(notificationKinds)) {
    const destination = destinations[kind];
    if (!destination) continue;
    counts[destination] = (counts[destination] ?? 0) + 1;
    if (area.more.some((name) => name === destination)) counts.More = (counts.More ?? 0) + 1;
  }
  return counts;
}
