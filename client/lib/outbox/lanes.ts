import type { Me } from "@shared/api/accounts";

import { ApiError, callRoute } from "../api";
import { messageRoute, sendOverSocket } from "../chat";
import { isOnline, onConnectivityChange } from "../connectivity";
import { uploadFiles } from "../device/uploadFiles";
import { updateUser, useSession } from "../session";
import { liveSocket, useLiveSocket } from "../socket";
import { sendUpload } from "../uploads";
import { createLane } from "./lane";
import { useOutbox } from "./store";
import { uploadRoute, type Write } from "./write";

async function sendRecord(write: Write) {
  try {
    const result: unknown = await callRoute(write.route, write);
    if (write.route === "PATCH /me") await updateUser(result as Me);
    return result;
  } catch (error) {
    // Already gone, as after a lost reply.
    if (write.route.startsWith("DELETE") && error instanceof ApiError && error.status === 404)
      return undefined;
    throw error;
  }
}

export function startLanes(afterSent: () => void) {
  const lanes = [
    createLane({
      name: "records",
      carries: ({ route }) => route !== uploadRoute && route !== messageRoute,
      isOpen: isOnline,
      send: sendRecord,
      afterSent,
    }),
    createLane({
      name: "uploads",
      carries: ({ route }) => route === uploadRoute,
      isOpen: isOnline,
      send: sendUpload,
      async afterSent({ recordId }) {
        afterSent();
        await uploadFiles.remove(recordId);
      },
    }),
    createLane({
      name: "chat",
      carries: ({ route }) => route === messageRoute,
      isOpen: () => isOnline() && liveSocket() !== null,
      send: (write) => sendOverSocket(liveSocket(), write),
      refusalsAllowed: 3,
    }),
  ];
  const wakeAll = () => lanes.forEach((wake) => wake());
  useOutbox.subscribe(wakeAll);
  useSession.subscribe(wakeAll);
  useLiveSocket.subscribe(wakeAll);
  onConnectivityChange(wakeAll);
}
