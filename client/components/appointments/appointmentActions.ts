import { showError } from "@/components/patients/patientActions";
import { changeAppointment } from "@/hooks/useAppointments";
import { i18n } from "@/lib/i18n";
import { confirm, toast, type MenuItem } from "@/lib/overlays";
import type { Appointment } from "@shared/api/appointments";
import { canBecome } from "@shared/appointments/rules";

const icons = {
  scheduled: "check",
  completed: "check-circle",
  no_show: "user-x",
  declined: "x",
  cancelled: "x-circle",
} as const;
export type Step = keyof typeof icons;

/** An appointment never returns to an earlier state, so the unwelcome steps are asked about first. */
export async function confirmStep(step: Step) {
  if (step === "scheduled" || step === "completed") return true;
  return confirm({
    title: i18n.t(`calendar.ask.${step}`),
    message: i18n.t("calendar.ask.final"),
    confirmLabel: i18n.t(`calendar.step.${step}`),
    cancelLabel: i18n.t("common.back"),
    danger: true,
  });
}

export async function takeStep(appointment: Appointment, status: Step) {
  if (!(await confirmStep(status))) return;
  await changeAppointment(appointment, { status }).then((verdict) => {
    if (verdict.status === "sent") toast.success(i18n.t(`calendar.status.${status}`));
  }, showError);
}

/** What the therapist can do to it next. */
export function stepsOf({ status }: Appointment, take: (step: Step) => void): MenuItem[] {
  return (Object.keys(icons) as Step[])
    .filter((step) => canBecome(status, step))
    .map((step) => ({
      label: i18n.t(`calendar.step.${step}`),
      icon: icons[step],
      danger: step === "cancelled" || step === "declined",
      onPress: () => take(step),
    }));
}
