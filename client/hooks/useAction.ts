import { useState } from "react";

import { errorText } from "@/lib/errorText";

/** For a button that waits for the server: whether it is running, and why it last failed. */
export function useAction(action: () => Promise<unknown>) {
  const [state, setState] = useState<{ isRunning: boolean; problem?: string }>({ isRunning: false });
  function run() {
    if (state.isRunning) return;
    setState({ isRunning: true });
    action().then(
      () => setState({ isRunning: false }),
      (error: unknown) => setState({ isRunning: false, problem: errorText(error) }),
    );
  }
  return { run, ...state };
}
