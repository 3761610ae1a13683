import type { Role } from "./accounts";
import type { ErrorBody } from "./errors";
import type { QueryRouteKey } from "./index";
import type { Message, MessageInput } from "./messages";
import type { Notification } from "./notifications";

/** These answers are stale now; with `patientId`, only for that patient. */
export interface Change {
  routes: QueryRouteKey[];
  patientId?: string;
}

/** The answer to one `message:send`. */
export type MessageAck =
  | { clientId: string; message: Message; error?: undefined }
  | { clientId: string; message?: undefined; error: ErrorBody & { status: number } };

/** The reader has read the other side's messages up to this position. */
export interface ReadMark {
  patientId: string;
  readerRole: Role;
  upTo: number;
  readAt: string;
}

/** Socket.IO events. A client connects with `auth: {token}`, its access token. */
export interface ServerEvents {
  changed: (change: Change) => void;
  notification: (notification: Notification) => void;
  "message:ack": (ack: MessageAck) => void;
  "message:new": (message: Message) => void;
  "message:read": (mark: ReadMark) => void;
}

export interface ClientEvents {
  "message:send": (input: MessageInput) => void;
}
