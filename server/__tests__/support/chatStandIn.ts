import { EventEmitter, once } from "node:events";
import { serveChat } from "@server/chatSocket";
import { identityOf } from "@server/services/sessions";

/** One person's chat socket as an in-process emitter, with the real service and event names behind it. */
export function chatStandIn({ platform }, person) {
  const socket = new EventEmitter();
  const identity = identityOf(platform, person.accessToken);
  serveChat(socket, platform, identity);
  const emitToOthers = platform.live.emit;
  platform.live.emit = (userIds, event, ...payload) => {
    if (userIds.includes(identity.userId)) socket.emit(event, ...payload);
    emitToOthers(userIds, event, ...payload);
  };

  const next = async (event) => (await once(socket, event))[0];
  const heard = [];
  for (const event of ["message:new", "message:read"])
    socket.on(event, (payload) => heard.push([event, payload]));
  return Object.assign(socket, {
    next,
    heard,
    /** Resolves with the ack. */
    send(input) {
      const ack = next("message:ack");
      socket.emit("message:send", input);
      return ack;
    },
  });
}
