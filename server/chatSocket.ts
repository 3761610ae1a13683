import type { MessageAck } from "@shared/api/events";
import { messageInput } from "@shared/api/messages";
import type { Platform } from "./context";
import { parseInput, Refusal } from "./errors";
import { refusalFor } from "./middleware/errorHandler";
import { writeAs, type Identity } from "./services/access";
import { sendMessage } from "./services/messages";

/** As much of a socket as chat needs, so that an in-process emitter can stand in for one. */
export interface ChatChannel {
  on(event: "message:send", listener: (input: unknown) => void): unknown;
  emit(event: "message:ack", ack: MessageAck): unknown;
}

const MOST_UNANSWERED = 500;

export function serveChat(channel: ChatChannel, platform: Platform, identity: Identity) {
  // One after another, so that messages keep their order even if the sender waits for no ack.
  let last: Promise<unknown> = Promise.resolve();
  let unanswered = 0;

  function refuse(input: unknown, error: unknown) {
    const { body, status } = refusalFor(error, platform.log, "message:send");
    const clientId = (input as { clientId?: unknown } | null)?.clientId;
    channel.emit("message:ack", {
      clientId: typeof clientId === "string" ? clientId : "",
      error: { ...body, status },
    });
  }

  async function answer(input: unknown) {
    const body = parseInput(messageInput, input);
    const message = await writeAs(platform, identity, "member", (context) => sendMessage(context, body));
    channel.emit("message:ack", { clientId: message.clientId, message });
  }

  channel.on("message:send", (input) => {
    if (unanswered >= MOST_UNANSWERED) return refuse(input, new Refusal("rate_limited"));
    unanswered += 1;
    last = last
      .then(() => answer(input))
      .catch((error: unknown) => refuse(input, error))
      .finally(() => (unanswered -= 1));
  });
}
