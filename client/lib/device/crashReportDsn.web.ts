import { callApi } from "../api";

export const crashReportDsn = async () => (await callApi("GET /config")).sentryDsn;
