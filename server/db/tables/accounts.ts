import type { Role } from "@shared/api/accounts";
import type { NotificationKind } from "@shared/notificationKinds";

export interface UserRow {
  id: string;
  role: Role;
  email: string;
  displayName: string;
  passwordHash: string;
  /** A JSON list of notification kinds. */
  mutedNotifications: string;
  privacyAcceptedAt: string;
  createdAt: string;
  deletionRequestedAt: string | null;
}

export interface AccountTables {
  users: UserRow;
  sessions: { id: string; userId: string; salt: string; generation: number; expiresAt: string };
  password_resets: { userId: string; codeHash: string; expiresAt: string };
  device_tokens: { token: string; userId: string; platform: string };
  /** Unread ones only: reading one deletes it. */
  notifications: {
    id: string;
    userId: string;
    patientId: string;
    kind: NotificationKind;
    subjectId: string | null;
    createdAt: string;
  };
  erased_ids: { id: string };
  job_runs: { name: string; dueAt: string };
}
