import { useTranslation } from "react-i18next";

import { Tag } from "@/components/Tag";
import type { AppointmentStatus } from "@shared/appointments/rules";

const tones = {
  requested: "accent",
  scheduled: "blue",
  completed: "success",
  no_show: "error",
  cancelled: "neutral",
  declined: "neutral",
} as const;

export function StatusTag({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`calendar.status.${status}`)} tone={tones[status]} />;
}
