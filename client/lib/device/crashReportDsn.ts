import Constants from "expo-constants";

/** A phone's is set at build time, so that a crash at launch is reported too. */
export const crashReportDsn = async (): Promise<string | null> =>
  Constants.expoConfig?.extra?.sentryDsn ?? null;
