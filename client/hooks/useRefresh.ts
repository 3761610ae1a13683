import { useState } from "react";

/** Pull-to-refresh state that spins for a pull only, never for a background fetch. */
export function useRefresh(reload: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    // Offline, a query waits for the connection rather than failing.
    const patience = new Promise((resolve) => setTimeout(resolve, 5000));
    void Promise.race([reload?.(), patience]).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
