import { io, type Socket } from "socket.io-client";
import { create } from "zustand";

import type { ClientEvents, ServerEvents } from "@shared/api/events";

import { backoffMs } from "./backoff";
import { isOnline, onConnectivityChange, probeServer, reportReachable } from "./connectivity";
import { getServerAddress } from "./serverAddress";
import { currentUser, useSession } from "./session";
import { accessTokenFor } from "./tokens";

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Holds the socket while it is connected. */
export const useLiveSocket = create<{ socket: AppSocket | null }>(() => ({ socket: null }));

export const liveSocket = () => useLiveSocket.getState().socket;

interface SocketListeners {
  /** Adds the app's listeners to a new socket. */
  listen: (socket: AppSocket) => void;
  /** The server turned the socket away, so the account may have changed. */
  onRefused: () => void;
}

/** Keeps one socket open while someone is signed in. It reconnects by itself, since that needs a fresh token. */
export function keepSocketOpen({ listen, onRefused }: SocketListeners) {
  let socket: AppSocket | undefined;
  let opening = false;
  let openedFor: string | undefined;
  let expiredToken: string | undefined;
  let tries = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // What a socket may hear is settled when it connects.
  const audience = () => {
    const user = currentUser();
    return user ? `${user.id} ${user.state}` : undefined;
  };

  function close() {
    clearTimeout(timer);
    socket?.off().disconnect();
    socket = undefined;
    useLiveSocket.setState({ socket: null });
  }

  function openLater() {
    close();
    timer = setTimeout(open, backoffMs(tries++));
  }

  async function connect(wanted: string) {
    const token = await accessTokenFor(currentUser()?.id, expiredToken);
    if (wanted !== audience()) return openLater();
    const opened: AppSocket = io(getServerAddress(), {
      auth: { token },
      transports: ["websocket", "polling"],
      tryAllTransports: true,
      reconnection: false,
      forceNew: true,
    });
    socket = opened;
    listen(opened);
    opened.on("connect", () => {
      tries = 0;
      reportReachable();
      useLiveSocket.setState({ socket: opened });
    });
    opened.on("connect_error", (error) => {
      if (error.message === "token_expired") expiredToken = token;
      else if (error.message === "unauthorized") onRefused();
      else void probeServer();
      openLater();
    });
    opened.on("disconnect", (reason) => {
      if (reason === "io server disconnect") onRefused();
      else void probeServer();
      openLater();
    });
  }

  function open() {
    const wanted = audience();
    if (socket || opening || !wanted || !isOnline()) return;
    opening = true;
    connect(wanted)
      .catch(openLater)
      .finally(() => (opening = false));
  }

  useSession.subscribe(() => {
    if (audience() === openedFor) return;
    openedFor = audience();
    close();
    open();
  });
  onConnectivityChange((online) => online && open());
}
