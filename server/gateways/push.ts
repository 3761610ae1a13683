import { randomUUID } from "node:crypto";
import type { DeviceToken } from "@shared/api/notifications";
import type { NotificationKind } from "@shared/notificationKinds";
import type { SystemContext } from "../context";

export interface PushGateway {
  register(token: DeviceToken & { userId: string }): Promise<void>;
  notify(
    userId: string,
    kind: NotificationKind,
    payload: { patientId: string; subjectId?: string },
  ): Promise<void>;
}

/** The local version: a row for the badges and a socket event, which the app raises on the device. */
export function pushGateway({ platform, db, now, afterCommit }: SystemContext): PushGateway {
  return {
    async register(device) {
      await db
        .insertInto("device_tokens")
        .values(device)
        .onConflict((conflict) => conflict.column("token").doUpdateSet(device))
        .execute();
    },
    async notify(userId, kind, { patientId, subjectId }) {
      const notification = {
        id: randomUUID(),
        kind,
        patientId,
        subjectId: subjectId ?? null,
        createdAt: now,
      };
      await db
        .insertInto("notifications")
        .values({ ...notification, userId })
        .execute();
      afterCommit(() => platform.live.emit([userId], "notification", notification));
    },
  };
}
