import type { ErrorEvent } from "@sentry/react-native";

import { crashReportDsn } from "./device/crashReportDsn";
import { currentUserId, useSession } from "./session";

let sentry: typeof import("@sentry/react-native") | undefined;

/** Keeps the kind of error, its stack and the user's id. Messages and addresses can hold what people typed. */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    stacktrace: exception.stacktrace,
    mechanism: exception.mechanism && {
      type: exception.mechanism.type,
      handled: exception.mechanism.handled,
    },
  }));
  const build = { platform, release, dist, environment, sdk, debug_meta };
  return { ...build, type, event_id, timestamp, level, exception: { values }, user: { id: event.user?.id } };
}

/** Without a DSN, Sentry's code is never even loaded. */
export async function startCrashReports() {
  const dsn = await crashReportDsn();
  if (!dsn || sentry) return;
  const loaded = (sentry = await import("@sentry/react-native"));
  loaded.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    // `beforeSend` does not reach the native SDK, so nothing may be collected in the first place.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    beforeSend: withoutPersonalData,
  });
  const tellUser = () => loaded.setUser(currentUserId() ? { id: currentUserId() } : null);
  tellUser();
  useSession.subscribe(tellUser);
}

export function reportError(error: unknown) {
  sentry?.captureException(error);
}
