import { z } from "zod";
import { notificationKinds } from "../notificationKinds";
import { id, instant, requiredText } from "./fields";
import { defineRoutes } from "./route";

export const notificationKind = z.enum(notificationKinds);

/** Ids only, so that no health detail can reach a lock screen. */
export const notification = z.object({
  id,
  kind: notificationKind,
  patientId: id,
  /** The plan, video, appointment or invoice that it is about. */
  subjectId: id.nullable(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

export const deviceToken = z.object({
  token: requiredText(500),
  platform: z.enum(["ios", "android", "web"]),
});
export type DeviceToken = z.infer<typeof deviceToken>;

export const notificationRoutes = defineRoutes({
  "GET /notifications": {
    summary: "The newest 500 unread notifications, newest first",
    access: "account",
    response: z.array(notification),
  },
  "POST /notifications/read": {
    summary: "Mark notifications as read",
    access: "account",
    body: z.object({ ids: z.array(id).min(1).max(500) }),
  },
  "POST /devices": {
    summary: "Register this device for notifications",
    access: "account",
    body: deviceToken,
  },
});
