export default {
  channel: "Messages and updates",
  plan_assigned: "You have a new plan",
  plan_changed: "Your plan has changed",
  message: "New message",
  video_submitted: "A video is waiting for review",
  video_feedback: "You have new feedback",
  appointment_requested: "New appointment request",
  appointment_changed: "News about an appointment",
  invoice_issued: "You have a new invoice",
  patient_joined: "Someone has joined your practice",
  deletion_requested: "Someone has asked to delete their data",
};
