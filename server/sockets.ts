import { Server } from "socket.io";
import { serveChat } from "./chatSocket";
import type { Platform } from "./context";
import type { Live } from "./gateways/live";
import { refusalFor } from "./middleware/errorHandler";
import { loadAccount } from "./services/access";
import { identityOf } from "./services/sessions";

const MOST_EVENT_BYTES = 100_000;

const userRoom = (userId: string) => `user:${userId}`;
const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export const createSocketServer = () =>
  new Server({ serveClient: false, maxHttpBufferSize: MOST_EVENT_BYTES });

export function liveOver(io: Server): Live {
  return {
    emit(userIds, event, ...payload) {
      // With no room named, Socket.IO would send to everyone.
      if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, ...payload);
    },
    disconnect: (sessionId) => io.in(sessionRoom(sessionId)).disconnectSockets(true),
  };
}

export function acceptSockets(io: Server, platform: Platform) {
  io.use(async (socket, next) => {
    try {
      const identity = identityOf(platform, socket.handshake.auth.token);
      await loadAccount(platform.database.db, identity.sessionId);
      socket.data = identity;
      next();
    } catch (error) {
      const refusal = refusalFor(error, platform.log, "socket connection");
      next(Object.assign(new Error(refusal.code), { data: refusal.body }));
    }
  });
  io.on("connection", (socket) => {
    void socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.sessionId)]);
    serveChat(socket, platform, socket.data);
  });
}
