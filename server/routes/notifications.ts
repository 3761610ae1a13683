import type { notificationRoutes } from "@shared/api/notifications";
import { pushGateway } from "../gateways/push";
import { listNotifications, markNotificationsRead } from "../services/notifications";
import type { Handlers } from "./handler";

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  "GET /notifications": listNotifications,
  "POST /notifications/read": (context, { body }) => markNotificationsRead(context, body.ids),
  "POST /devices": (context, { body }) =>
    pushGateway(context).register({ ...body, userId: context.caller.userId }),
};
