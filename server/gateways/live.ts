import type { ServerEvents } from "@shared/api/events";

/** Events to the devices that are connected now. One that misses an event catches up by fetching. */
export interface Live {
  emit<Name extends keyof ServerEvents>(
    userIds: string[],
    event: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void;
  disconnect(sessionId: string): void;
}

/** For the command line, which has no sockets. */
export const nobodyListening: Live = { emit: () => undefined, disconnect: () => undefined };
