import { z } from "zod";
import { limits } from "../limits";
import { role } from "./accounts";
import { id, instant, mediaPathInput, optionalText, requiredText } from "./fields";
import { defineRoutes } from "./route";

export const message = z.object({
  id,
  patientId: id,
  senderId: id,
  senderRole: role,
  clientId: z.string(),
  position: z.int().describe("Rises with each message of a thread"),
  text: z.string().nullable(),
  mediaPath: z.string().nullable(),
  mediaType: z.enum(["image", "video"]).nullable(),
  sentAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.infer<typeof message>;

const thread = id.optional().describe("A patient may leave out their own id");

export const messageInput = z
  .object({
    patientId: thread,
    clientId: requiredText(100),
    text: optionalText(limits.messageLength),
    mediaPath: mediaPathInput.nullish(),
  })
  .refine(({ text, mediaPath }) => text || mediaPath, { path: ["text"], error: "required" });
export type MessageInput = z.input<typeof messageInput>;

export const chat = z.object({
  patientId: id,
  patientName: z.string(),
  unread: z.int().describe("How many messages the caller has not read"),
  lastMessage: message.pick({ senderRole: true, text: true, mediaType: true, sentAt: true }),
});
export type Chat = z.infer<typeof chat>;

export const messageRoutes = defineRoutes({
  "GET /chats": {
    summary: "The threads that hold a message, latest first; for a patient, their own",
    access: "member",
    response: z.array(chat),
  },
  "GET /messages": {
    summary: "A thread's last 50 messages, or the 50 before a position, oldest first",
    access: "member",
    query: z.object({
      patientId: thread,
      before: z.coerce.number().int().min(1).max(2_000_000_000).optional(),
    }),
    response: z.array(message),
  },
  "POST /messages": {
    summary: "Send a message, as the socket's `message:send` does; a repeated `clientId` gives the same one",
    access: "member",
    body: messageInput,
    response: message,
    creates: true,
  },
  "POST /messages/read": {
    summary: "Mark the other side's messages as read, up to a position",
    access: "member",
    body: z.object({ patientId: thread, upTo: z.int().min(1).max(2_000_000_000) }),
  },
});
