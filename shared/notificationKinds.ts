export const notificationKinds = [
  "plan_assigned",
  "plan_changed",
  "message",
  "video_submitted",
  "video_feedback",
  "appointment_requested",
  "appointment_changed",
  "invoice_issued",
  "patient_joined",
  "deletion_requested",
] as const;
export type NotificationKind = (typeof notificationKinds)[number];
