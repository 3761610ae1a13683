/** A phone's is set at build time, so that a crash at launch is reported too. */
export const crashReportDsn = async (): Promise<string | null> => process.env.EXPO_PUBLIC_SENTRY_DSN ?? null;
