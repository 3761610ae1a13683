import type en from "../en/settings";

export default {
  account: "Konto",
  profile: "Profil",
  name: "Ihr Name",
  practice: "Praxisdaten",
  display: "Anzeige",
  language: "Sprache",
  appearance: "Erscheinungsbild",
  system: "Gerät",
  light: "Hell",
  dark: "Dunkel",
  data: "Ihre Daten",
  privacy: "Datenschutzhinweise",
  password: {
    title: "Passwort ändern",
    current: "Aktuelles Passwort",
    new: "Neues Passwort",
    hint: "Mindestens 8 Zeichen. Ihre anderen Geräte werden abgemeldet.",
  },
  number: {
    title: "Nächste Rechnungsnummer",
    intro:
      "Sie wechseln von einer anderen Software? Setzen Sie deren Zählung für dieses Jahr fort. Die Nummer lässt sich nur erhöhen, nie wieder senken.",
    field: "Laufende Nummer",
    hint: "Die nächste Rechnung wird {{number}}.",
  },
  notifications: {
    title: "Mitteilungen",
    allow: "Mitteilungen erlauben",
    denied:
      "Mitteilungen sind auf diesem Gerät ausgeschaltet. Die Zähler in der App funktionieren weiterhin.",
    plans: "Neue und geänderte Pläne",
    messages: "Nachrichten",
    videos: "Videos zum Ansehen",
    feedback: "Rückmeldungen zu Videos",
    appointments: "Termine",
    invoices: "Rechnungen",
    joins: "Beitritte von Patienten",
    reach:
      "Sie erreichen Sie nur, solange die App läuft, da kein fremder Push-Dienst genutzt wird. Was Sie verpasst haben, sehen Sie beim Öffnen.",
  },
  export: {
    title: "Meine Daten exportieren",
    action: "Export speichern",
    patient: "Eine JSON-Datei mit allem, was über Sie gespeichert ist, auch mit den Notizen Ihrer Praxis.",
    therapist:
      "Eine JSON-Datei mit Ihrem Konto und Ihrer ganzen Praxis: alle Akten, Ihre Übungen, Vorlagen und Rechnungen. Bewahren Sie sie sicher auf.",
    links:
      "Bilder, Videos und PDFs stehen als Links darin. Diese gelten mindestens eine Stunde, solange Sie angemeldet bleiben.",
  },
  deletion: {
    title: "Mein Konto löschen",
    patient:
      "Ihr Konto wird sofort gesperrt. Nach {{days}} Tagen wird es gelöscht, mit Ihren Plänen, Einträgen, Nachrichten und Videos. Ausgestellte Rechnungen bleiben erhalten, wie es das Gesetz verlangt. Ihre Praxis wird informiert und darf Ihre Behandlungsakte vorher sichern.",
    therapist:
      "Ihr Konto und Ihre Praxis werden sofort geschlossen, auch für Ihre Patienten. Nach {{days}} Tagen werden alle Akten gelöscht. Nur ausgestellte Rechnungen bleiben beim Betreiber des Servers.",
    exportFirst:
      "Das lässt sich nicht rückgängig machen. Speichern Sie zuerst Ihren Export und laden Sie die darin verlinkten Dateien herunter.",
    password: "Ihr Passwort",
    action: "Konto löschen",
    done: "Ihr Konto ist gesperrt. Ihre Daten werden am {{date}} gelöscht.",
  },
} satisfies typeof en;
