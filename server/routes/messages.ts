import type { messageRoutes } from "@shared/api/messages";
import { listChats, listMessages, markMessagesRead, sendMessage } from "../services/messages";
import type { Handlers } from "./handler";

export const messageHandlers: Handlers<typeof messageRoutes> = {
  "GET /chats": listChats,
  "GET /messages": (context, { query }) => listMessages(context, query),
  "POST /messages": (context, { body }) => sendMessage(context, body),
  "POST /messages/read": (context, { body }) => markMessagesRead(context, body),
};
