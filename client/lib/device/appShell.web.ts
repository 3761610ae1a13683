const afterFirstPaintMs = 1000;

export function keepAppOffline() {
  if (__DEV__ || !navigator.serviceWorker) return;
  const register = async () => {
    const registration = await navigator.serviceWorker.register("/app/sw.js");
    // A tab may stay open for days, and a browser looks for updates only when a page loads.
    document.addEventListener("visibilitychange", () => void registration?.update().catch(() => {}));
  };
  setTimeout(() => register().catch(() => {}), afterFirstPaintMs);
}
