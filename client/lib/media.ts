import { useEffect, useState } from "react";

import { isOnline, useIsOnline } from "./connectivity";
import { keptMedia } from "./device/keptMedia";
import { uploadFiles } from "./device/uploadFiles";
import { catchUp } from "./invalidation";
import { uploadIdOf } from "./mediaPaths";
import { useOutbox } from "./outbox/store";
import { uploadRoute } from "./outbox/write";
import { getServerAddress } from "./serverAddress";

/** A path of the server as an address. That of a local file stays as it is. */
export const mediaUrl = (path: string) => (path.startsWith("/") ? getServerAddress() + path : path);

/** The outbox's entry for a file that this device is sending or has lately sent. */
export function useUploadOf(path: string | null | undefined) {
  const id = path ? uploadIdOf(path) : undefined;
  return useOutbox((state) =>
    id ? state.writes.find((write) => write.route === uploadRoute && write.recordId === id) : undefined,
  );
}

/** Where to load a `mediaPath` from: the file that waits for upload, the copy kept for offline use, or the server. */
export function useMediaUri(path: string | null | undefined) {
  const upload = useUploadOf(path);
  const unsentId = upload && upload.state !== "sent" ? upload.recordId : undefined;
  const [local, setLocal] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    if (!unsentId) return;
    uploadFiles.uri(unsentId).then(
      (uri) => setLocal({ id: unsentId, uri }),
      () => {},
    );
  }, [unsentId]);

  if (!path) return null;
  if (unsentId) return local?.id === unsentId ? local.uri : null;
  const signed = path.includes("?")
    ? path
    : (upload?.result as { mediaPath?: string } | undefined)?.mediaPath;
  // A private file does not load until a refetch has brought its signature.
  const loadable = signed ?? (uploadIdOf(path) ? null : path);
  return keptMedia.uri(path) ?? (loadable && mediaUrl(loadable));
}

const renewalPauseMs = 60_000;
let renewedAt = 0;

/** Call when a file does not load. Its signature may have run out, and a refetch brings a new one. */
export function renewSignature(path: string | null | undefined) {
  if (!path || !uploadIdOf(path) || !isOnline() || Date.now() - renewedAt < renewalPauseMs) return;
  renewedAt = Date.now();
  catchUp();
}

/** Keeps these files on the device, so that they show without a connection. */
export function useKeepOffline(paths: readonly (string | null | undefined)[] | undefined) {
  const online = useIsOnline();
  const wanted = [...new Set(paths)].filter(Boolean).join("\n");
  useEffect(() => {
    if (!online || !wanted) return;
    let isWanted = true;
    void (async () => {
      for (const path of wanted.split("\n")) {
        // What fails is tried again when the connection returns.
        if (isWanted) await keptMedia.keep(path, mediaUrl(path)).catch(() => {});
      }
    })();
    return () => void (isWanted = false);
  }, [online, wanted]);
}
