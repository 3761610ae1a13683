import { currentUser } from "@/lib/session";
import type { Notification } from "@shared/api/notifications";

import { navigationRef, openTab } from "./navigationRef";

/** Leads to what a tapped notification is about. */
export function openNotification({ kind, patientId, subjectId }: Notification) {
  const user = currentUser();
  if (user?.state !== "ready" || !navigationRef.isReady()) return;
  const isPatient = user.role === "patient";

  switch (kind) {
    case "plan_assigned":
    case "plan_changed":
      return openTab("Today");
    case "message":
      return isPatient ? openTab("MyChat") : navigationRef.navigate("Chat", { patientId });
    case "video_submitted":
      return subjectId
        ? navigationRef.navigate("VideoReview", { videoId: subjectId })
        : navigationRef.navigate("Videos");
    case "video_feedback":
      return navigationRef.navigate("MyVideos");
    case "appointment_requested":
    case "appointment_changed":
      return openTab(isPatient ? "MyAppointments" : "Calendar");
    case "invoice_issued":
      return navigationRef.navigate("MyInvoices");
    case "patient_joined":
    case "deletion_requested":
      return navigationRef.navigate("PatientDetail", { patientId });
  }
}
