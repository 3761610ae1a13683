import type { MessageAck, ReadMark } from "@shared/api/events";
import type { Message, MessageInput } from "@shared/api/messages";
import { limits } from "@shared/limits";

import { ApiError } from "./apiError";
import { noteChange } from "./invalidation";
import type { Write, WriteTo } from "./outbox/write";
import { defineQuery } from "./queries";
import { currentUser } from "./session";
import type { AppSocket } from "./socket";

export const messageRoute = "POST /messages";

/** Where a message stands until the server has given it a position. */
export const unsentPosition = Number.MAX_SAFE_INTEGER;

export const messageKey = ({ senderId, clientId }: Message) => `${senderId}/${clientId}`;

/** Adds or replaces messages. The sort is stable, so unsent ones stay in the order of typing. */
function mergeMessages(known: Message[], news: Message[]) {
  const byKey = new Map([...known, ...news].map((message) => [messageKey(message), message]));
  return [...byKey.values()].sort((a, b) => a.position - b.position);
}

function unsentMessage({ body, createdAt }: WriteTo<typeof messageRoute>): Message {
  const user = currentUser();
  return {
    id: body.clientId,
    clientId: body.clientId,
    patientId: body.patientId ?? "",
    senderId: user?.id ?? "",
    senderRole: user?.role ?? "patient",
    position: unsentPosition,
    text: body.text ?? null,
    mediaPath: body.mediaPath ?? null,
    mediaType: null,
    sentAt: createdAt,
    readAt: null,
  };
}

function markedRead(messages: Message[], { readerRole, upTo, readAt }: Omit<ReadMark, "patientId">) {
  const isNewlyRead = (message: Message) =>
    !message.readAt && message.senderRole !== readerRole && message.position <= upTo;
  if (!messages.some(isNewlyRead)) return messages;
  return messages.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message));
}

export const threadInput = (patientId: string) => ({ query: { patientId } });

/** The end of a thread. */
export const messagesQuery = defineQuery("GET /messages", {
  whenUnknown: () => [],
  pending: {
    [messageRoute](messages, write, { query }) {
      if (write.body.patientId !== query?.patientId) return messages;
      const message = write.result ?? unsentMessage(write);
      const isKnown = messages.some((known) => messageKey(known) === messageKey(message));
      return isKnown ? messages : mergeMessages(messages, [message]);
    },
    "POST /messages/read": (messages, { body, createdAt }, { query }) =>
      body.patientId === query?.patientId
        ? markedRead(messages, {
            readerRole: currentUser()?.role ?? "patient",
            upTo: body.upTo,
            readAt: createdAt,
          })
        : messages,
  },
});

export function listenToChat(socket: Pick<AppSocket, "on">) {
  const apply = (patientId: string, change: (messages: Message[]) => Message[]) => {
    if (!messagesQuery.update(threadInput(patientId), change))
      noteChange({ routes: ["GET /messages"], patientId });
  };
  socket.on("message:new", (message) =>
    apply(message.patientId, (messages) => mergeMessages(messages, [message]).slice(-limits.messagePage)),
  );
  socket.on("message:read", ({ patientId, ...mark }) =>
    apply(patientId, (messages) => markedRead(messages, mark)),
  );
}

const ackTimeoutMs = 10_000;

/** Resolves on the server's `message:ack`. Without one, the outbox sends the same `clientId` again. */
export function sendOverSocket(socket: Pick<AppSocket, "on" | "off" | "emit"> | null, write: Write) {
  const input = write.body as MessageInput;
  return new Promise<Message>((resolve, reject) => {
    if (!socket) return reject(new ApiError("offline"));
    const settle = (ack?: MessageAck) => {
      clearTimeout(timer);
      socket.off("message:ack", onAck);
      socket.off("disconnect", onLost);
      if (ack?.message) resolve(ack.message);
      else reject(ack ? new ApiError(ack.error.code, ack.error.status) : new ApiError("offline"));
    };
    const onAck = (ack: MessageAck) => ack.clientId === input.clientId && settle(ack);
    const onLost = () => settle();
    const timer = setTimeout(onLost, ackTimeoutMs);
    socket.on("message:ack", onAck);
    socket.on("disconnect", onLost);
    socket.emit("message:send", input);
  });
}
