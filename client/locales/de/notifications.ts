import type en from "../en/notifications";

export default {
  channel: "Nachrichten und Neuigkeiten",
  plan_assigned: "Sie haben einen neuen Plan",
  plan_changed: "Ihr Plan wurde geändert",
  message: "Neue Nachricht",
  video_submitted: "Ein Video wartet auf Ihre Rückmeldung",
  video_feedback: "Sie haben eine neue Rückmeldung",
  appointment_requested: "Neue Terminanfrage",
  appointment_changed: "Neues zu einem Termin",
  invoice_issued: "Sie haben eine neue Rechnung",
  patient_joined: "Jemand ist Ihrer Praxis beigetreten",
  deletion_requested: "Jemand hat die Löschung der eigenen Daten beantragt",
} satisfies typeof en;
