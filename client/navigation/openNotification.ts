import { StackActions } from "@react-navigation/native";

import { currentUser } from "@/lib/session";
import type { Notification } from "@shared/api/notifications";

import { navigationRef, openTab } from "./navigationRef";
import type { StackParams } from "./types";

// `navigate` would hand an open screen another patient's id, and leave it what was typed for the first.
function push<Name extends keyof StackParams>(name: Name, params?: StackParams[Name]) {
  navigationRef.dispatch(StackActions.push(name, params));
}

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
      return isPatient ? openTab("MyChat") : push("Chat", { patientId });
    case "video_submitted":
      return subjectId ? push("VideoReview", { videoId: subjectId }) : push("Videos");
    case "video_feedback":
      return push("MyVideos");
    case "appointment_requested":
    case "appointment_changed":
      return openTab(isPatient ? "MyAppointments" : "Calendar");
    case "invoice_issued":
      return push("MyInvoices");
    case "patient_joined":
    case "deletion_requested":
      return push("PatientDetail", { patientId });
  }
}
