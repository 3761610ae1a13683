import { refreshUser } from "./api";
import { listenToChat } from "./chat";
import { onConnectivityChange, probeServer, reportUnreachable } from "./connectivity";
import { startCrashReports } from "./crashReports";
import { keepAppOffline } from "./device/appShell";
import { keptMedia } from "./device/keptMedia";
import { onForeground, watchNetwork } from "./device/network";
import { reminders } from "./device/reminders";
import { onOtherTabStorage } from "./device/tabs";
import { catchUp, noteChange, refetchFailed } from "./invalidation";
import { startLanes } from "./outbox/lanes";
import { outboxStorage, shareOutboxWithOtherTabs } from "./outbox/store";
import { receiveNotification, registerDevice, startNotifications } from "./push";
import { cachedAnswers, saveAnswersOnDevice } from "./queryCache";
import { loadServerAddress } from "./serverAddress";
import { currentUser, resumeSession, sessionKey, setSessionParts } from "./session";
import { keepSocketOpen, liveSocket, type AppSocket } from "./socket";
import { finishSignOut } from "./tokens";
import { shareUserStoresWithOtherTabs, userStores } from "./userStore";

const ignore = () => {};

function listen(socket: AppSocket) {
  socket.on("changed", noteChange);
  socket.on("notification", receiveNotification);
  listenToChat(socket);
  socket.on("connect", () => {
    catchUp();
    registerDevice().catch(ignore);
  });
}

let catchUpTimer: ReturnType<typeof setTimeout> | undefined;

/** With the socket up, the server says what has changed; only a query that had failed needs another try. */
function catchUpSoon() {
  clearTimeout(catchUpTimer);
  catchUpTimer = setTimeout(() => currentUser() && (liveSocket() ? refetchFailed() : catchUp()), 300);
}

function watchConnection() {
  let wasConnected = true;
  watchNetwork((connected) => {
    if (connected === wasConnected) return;
    wasConnected = connected;
    if (connected) void probeServer();
    else reportUnreachable();
  });
  onConnectivityChange((online) => {
    if (!online) return;
    catchUpSoon();
    finishSignOut().catch(ignore);
  });
  onForeground(() => {
    if (!liveSocket()) void probeServer();
    catchUpSoon();
  });
}

/** Call once, before the first render. Nothing in it waits for the network. */
export async function startDataLayer() {
  setSessionParts([
    cachedAnswers,
    outboxStorage,
    userStores,
    { clear: () => keptMedia.clear() },
    { clear: () => reminders.clear() },
  ]);
  saveAnswersOnDevice();
  startLanes(catchUpSoon);
  startNotifications();
  keepSocketOpen({ listen, onRefused: () => void refreshUser().catch(ignore) });
  shareOutboxWithOtherTabs();
  shareUserStoresWithOtherTabs();
  onOtherTabStorage((key) => key === sessionKey && void resumeSession());

  await loadServerAddress().catch(ignore);
  startCrashReports().catch(ignore);
  await resumeSession();
  watchConnection();
  finishSignOut().catch(ignore);
  keepAppOffline();
}
