import { useEffect, useMemo, useRef, useState } from "react";

import { callApi } from "@/lib/api";
import { messageRoute, messagesQuery, threadInput, unsentPosition } from "@/lib/chat";
import { newId } from "@/lib/ids";
import { queueWrite } from "@/lib/outbox";
import type { PickedMedia } from "@/lib/pickedMedia";
import { defineQuery, useApiQuery } from "@/lib/queries";
import { useSession } from "@/lib/session";
import { queueUpload } from "@/lib/uploads";
import type { Message } from "@shared/api/messages";
import { limits } from "@shared/limits";

const chatsQuery = defineQuery("GET /chats");

/** The threads that hold a message, latest first. */
export function useChats() {
  const enabled = useSession((state) => state.user?.state === "ready");
  return useApiQuery(chatsQuery, undefined, { enabled });
}

export const useUnreadMessageCount = () => useChats().data?.reduce((sum, chat) => sum + chat.unread, 0) ?? 0;

export async function sendMessage(patientId: string, content: { text?: string; media?: PickedMedia }) {
  const mediaPath = content.media && (await queueUpload(content.media));
  const body = { patientId, clientId: newId(), text: content.text, mediaPath };
  await queueWrite(messageRoute, { body }, { recordId: body.clientId, thread: patientId });
}

const isSent = (message: Message) => message.position !== unsentPosition;

interface History {
  /** Everything loaded since the thread was opened, without a gap. */
  messages: Message[];
  reachesStart: boolean;
}

function withLatest(history: History, latest: Message[]): History {
  const sent = latest.filter(isSent);
  const joins = (sent[0]?.position ?? 0) <= (history.messages.at(-1)?.position ?? -1) + 1;
  if (joins && sent.length >= limits.messagePage) {
    const older = history.messages.filter(({ position }) => position < (sent[0]?.position ?? 0));
    return { ...history, messages: [...older, ...sent] };
  }
  // Either this is the whole thread, or more than a page was missed and scrolling fetches it.
  return { messages: sent, reachesStart: sent.length < limits.messagePage };
}

/** A thread, oldest first, with this device's unsent messages at its end. Key the caller by `patientId`. */
export function useThread(patientId: string) {
  const query = useApiQuery(messagesQuery, threadInput(patientId));
  const latest = query.data;
  const [history, setHistory] = useState<History>({ messages: [], reachesStart: true });
  const [merged, setMerged] = useState<Message[]>();
  const [olderState, setOlderState] = useState<"idle" | "loading" | "failed">("idle");
  const isLoading = useRef(false);

  if (latest && latest !== merged) {
    setMerged(latest);
    setHistory(withLatest(history, latest));
  }

  async function loadOlder() {
    const before = history.messages[0]?.position;
    if (!before || history.reachesStart || isLoading.current) return;
    isLoading.current = true;
    setOlderState("loading");
    const older = await callApi("GET /messages", { query: { patientId, before } }).catch(() => null);
    isLoading.current = false;
    setOlderState(older ? "idle" : "failed");
    setHistory((now) =>
      older && now.messages[0]?.position === before
        ? { messages: [...older, ...now.messages], reachesStart: older.length < limits.messagePage }
        : now,
    );
  }

  const messages = useMemo(
    () => latest && [...history.messages, ...latest.filter((message) => !isSent(message))],
    [history.messages, latest],
  );
  const hasOlder = !history.reachesStart;
  return { messages, isUnknown: query.isUnknown, hasOlder, olderState, loadOlder };
}

/** Tells the sender that their messages were read, but only while the thread is before the reader. */
export function useReadReceipts(patientId: string, messages: Message[] | undefined, inView: boolean) {
  const role = useSession((state) => state.user?.role);
  const upTo = messages?.findLast((message) => message.senderRole !== role && !message.readAt)?.position;
  const reported = useRef(0);
  useEffect(() => {
    if (!inView || !upTo || upTo <= reported.current) return;
    reported.current = upTo;
    const options = { recordId: `read/${patientId}`, disposable: true };
    queueWrite("POST /messages/read", { body: { patientId, upTo } }, options).catch(() => {});
  }, [inView, patientId, upTo]);
}
