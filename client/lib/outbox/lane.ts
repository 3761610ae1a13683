import { ApiError, isTemporary } from "../apiError";
import { backoffMs } from "../backoff";
import { withTabLock } from "../device/tabs";
import { currentUserId } from "../session";
import { nextStamp } from "../stamps";
import { blockersOf, bodyAfterOwnSaves } from "./order";
import { allWrites, changeWrite, confirmWaiting, findWrite, forgetOldSentWrites } from "./store";
import type { Write } from "./write";

export interface LaneRules {
  name: string;
  carries: (write: Write) => boolean;
  isOpen: () => boolean;
  send: (write: Write) => Promise<unknown>;
  /** How many refusals make a write failed. */
  refusalsAllowed?: number;
  afterSent?: (write: Write) => Promise<void> | void;
}

/** Sends its share of the outbox, one write at a time. Returns the function that wakes it. */
export function createLane({ name, carries, isOpen, send, refusalsAllowed = 1, afterSent }: LaneRules) {
  // A write that rests before its next try holds up only what depends on it.
  const rests = new Map<string, { tries: number; resting: boolean }>();
  let running = false;

  function nextWrite() {
    if (!currentUserId() || !isOpen()) return undefined;
    const writes = allWrites();
    const blockers = blockersOf(writes);
    const ready = writes.filter(
      (write) =>
        write.state === "waiting" &&
        carries(write) &&
        !blockers.has(write.id) &&
        !rests.get(write.id)?.resting,
    );
    // The least tried goes first, or one that always fails would close the lane before each of the others.
    const triesOf = ({ id }: Write) => rests.get(id)?.tries ?? 0;
    return ready.sort((a, b) => triesOf(a) - triesOf(b))[0];
  }

  function rest(id: string) {
    const tries = rests.get(id)?.tries ?? 0;
    const entry = { tries: tries + 1, resting: true };
    rests.set(id, entry);
    setTimeout(() => {
      entry.resting = false;
      wake();
    }, backoffMs(tries));
  }

  async function recordRefusal(write: Write, error: unknown) {
    const { code, status, fields } = error instanceof ApiError ? error : new ApiError("unknown");
    const refusals = (write.refusals ?? 0) + 1;
    if (write.disposable) await changeWrite(write.id, { state: "sent", sentStamp: nextStamp() });
    else if (refusals < refusalsAllowed) {
      rest(write.id);
      await changeWrite(write.id, { refusals });
    } else {
      rests.delete(write.id);
      await changeWrite(write.id, { refusals, state: "failed", error: { code, status, fields } });
    }
  }

  async function attempt(queued: Write) {
    const write = { ...queued, body: bodyAfterOwnSaves(queued, allWrites()) };
    let result: unknown;
    try {
      result = await send(write);
    } catch (error) {
      // A lane that has closed is woken when it opens, so its write needs no rest.
      if (!isTemporary(error)) await recordRefusal(write, error);
      else if (isOpen() || (error as ApiError).status >= 500) rest(write.id);
      return;
    }
    rests.delete(write.id);
    if (!findWrite(write.id)) return;
    await changeWrite(write.id, { state: "sent", body: write.body, result, sentStamp: nextStamp() });
    await afterSent?.(write);
    await forgetOldSentWrites();
  }

  async function drain() {
    for (let write = nextWrite(); write; write = nextWrite()) {
      const { id } = write;
      try {
        if (await confirmWaiting(id)) await attempt(write);
      } catch {
        // The device's storage failed.
        rest(id);
      }
    }
  }

  function wake() {
    if (running || !nextWrite()) return;
    running = true;
    void withTabLock(`outbox-${name}`, drain).finally(() => {
      running = false;
      wake();
    });
  }

  return wake;
}
