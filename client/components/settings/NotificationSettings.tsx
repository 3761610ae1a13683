import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { showError } from "@/components/patients/patientActions";
import { Text } from "@/components/Text";
import { Toggle } from "@/components/Toggle";
import { updateProfile } from "@/hooks/useAccount";
import { useNotificationPermission } from "@/hooks/useNotifications";
import type { Me } from "@shared/api/accounts";
import type { NotificationKind } from "@shared/notificationKinds";

const kindsByTopic = {
  plans: ["plan_assigned", "plan_changed"],
  messages: ["message"],
  videos: ["video_submitted"],
  feedback: ["video_feedback"],
  appointments: ["appointment_requested", "appointment_changed"],
  invoices: ["invoice_issued"],
  joins: ["patient_joined"],
} satisfies Record<string, NotificationKind[]>;

// A patient's deletion request has a deadline for the therapist, so it cannot be turned off.
const topicsByRole = {
  therapist: ["messages", "videos", "appointments", "joins"],
  patient: ["plans", "messages", "feedback", "appointments", "invoices"],
} as const;

export function NotificationSettings({ me: { role, mutedNotifications: muted } }: { me: Me }) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();

  function turn(kinds: NotificationKind[], isOn: boolean) {
    const others = muted.filter((kind) => !kinds.includes(kind));
    updateProfile({ mutedNotifications: isOn ? others : [...others, ...kinds] }).catch(showError);
  }

  return (
    <Card>
      {permission.status === "undetermined" && (
        <Button
          variant="secondary"
          icon="bell"
          label={t("settings.notifications.allow")}
          onPress={() => permission.request().catch(showError)}
        />
      )}
      {permission.status === "denied" && (
        <Notice tone="neutral" icon="bell-off" message={t("settings.notifications.denied")} />
      )}
      {topicsByRole[role].map((topic) => (
        <Toggle
          key={topic}
          label={t(`settings.notifications.${topic}`)}
          value={!kindsByTopic[topic].some((kind) => muted.includes(kind))}
          onChange={(isOn) => turn(kindsByTopic[topic], isOn)}
        />
      ))}
      <Text variant="detail" color="secondary">
        {t("settings.notifications.reach")}
      </Text>
    </Card>
  );
}
