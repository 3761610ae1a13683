import axios from "axios";
import { create } from "zustand";

import { backoffMs } from "./backoff";
import { getServerAddress } from "./serverAddress";

const useConnectivity = create(() => ({ online: true }));

/** Whether the server answered when last asked. */
export const isOnline = () => useConnectivity.getState().online;
export const useIsOnline = () => useConnectivity((state) => state.online);

export const onConnectivityChange = (listener: (online: boolean) => void) =>
  useConnectivity.subscribe(({ online }) => listener(online));

const calmAfterMs = 30_000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;
let tries = 0;
let lastFailureAt = 0;

export function reportReachable() {
  clearTimeout(probeTimer);
  probeTimer = undefined;
  if (!isOnline()) useConnectivity.setState({ online: true });
}

export function reportUnreachable() {
  if (isOnline()) useConnectivity.setState({ online: false });
  if (probeTimer) return;
  // A success does not reset the wait, or one route that always fails would be retried in a tight loop.
  tries = Date.now() - lastFailureAt > calmAfterMs ? 0 : tries + 1;
  lastFailureAt = Date.now();
  probeTimer = setTimeout(probeServer, backoffMs(tries));
}

export async function probeServer() {
  clearTimeout(probeTimer);
  probeTimer = undefined;
  if (!getServerAddress()) return;
  const answer = await axios.get(`${getServerAddress()}/health`, { timeout: 5000 }).catch(() => null);
  if (answer?.data?.status === "ok") reportReachable();
  else reportUnreachable();
}
