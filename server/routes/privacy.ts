import type { privacyRoutes } from "@shared/api/privacy";
import { requestDeletion } from "../services/accountErasure";
import { exportAccount } from "../services/accountExport";
import type { Handlers } from "./handler";

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  "GET /me/export": exportAccount,
  "POST /me/deletion": { slow: (context, { body }) => requestDeletion(context, body.password) },
};
