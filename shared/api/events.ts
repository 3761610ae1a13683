import type { QueryRouteKey } from "./index";
import type { Notification } from "./notifications";

/** These answers are stale now; with `patientId`, only for that patient. */
export interface Change {
  routes: QueryRouteKey[];
  patientId?: string;
}

/** Socket.IO events. A client connects with `auth: {token}`, its access token. */
export interface ServerEvents {
  changed: (change: Change) => void;
  notification: (notification: Notification) => void;
}
