import type en from "../en/sync";

export default {
  offline: "Offline",
  waiting: "Wartet auf Synchronisierung",
  waitingCount_one: "1 Änderung ist auf diesem Gerät gespeichert",
  waitingCount_other: "{{count}} Änderungen sind auf diesem Gerät gespeichert",
  failedCount_one: "1 Änderung wurde nicht gesendet",
  failedCount_other: "{{count}} Änderungen wurden nicht gesendet",
  show: "Anzeigen",
  retry: "Erneut senden",
  notSent: "Nicht gesendet: {{reason}}",
  failedTitle: "Nicht gesendete Änderungen",
  nothingFailed: "Jetzt ist nichts mehr zu tun.",
  unreadable_one:
    "1 gespeicherte Änderung kann diese Version der App nicht lesen. Sie bleibt auf dem Gerät; ein Update kann sie vielleicht senden.",
  unreadable_other:
    "{{count}} gespeicherte Änderungen kann diese Version der App nicht lesen. Sie bleiben auf dem Gerät; ein Update kann sie vielleicht senden.",
  discard: {
    title: "Diese Änderung verwerfen?",
    message: "Sie ist nur auf diesem Gerät gespeichert und geht verloren.",
  },
  change: "Änderung",
  resources: {
    me: "Profil",
    practice: "Praxis",
    patients: "Patient",
    exercises: "Übung",
    plans: "Plan",
    templates: "Vorlage",
    completions: "Übungseintrag",
    media: "Upload",
    videos: "Video-Rückmeldung",
    messages: "Nachricht",
    appointments: "Termin",
    invoices: "Rechnung",
  },
} satisfies typeof en;
