import type en from "../en/videos";

export default {
  video: "Video",
  exerciseVideo: "Übungsvideo",
  show: "Angezeigte Videos",
  seconds: "{{count}} s",
  status: {
    uploading: "Wird hochgeladen",
    awaiting_review: "Unbewertet",
    reviewed: "Bewertet",
    failed: "Fehlgeschlagen",
  },
  empty: {
    awaiting_review: "Keine Videos warten",
    reviewed: "Noch keine bewerteten Videos",
  },
  none: "Noch keine Videos",
  notLoaded: "Videos werden geladen, sobald Sie online sind",
  noneHint: "Nach einer Übung können Patienten ihre Ausführung aufnehmen und Ihnen senden.",
  noneOfMineHint: "Nehmen Sie nach einer Übung Ihre Ausführung auf, um eine Rückmeldung zu bekommen.",
  toToday: "Zu den heutigen Übungen",
  rating: "Ausführung",
  ratingHint: "1 heißt noch viel üben, 5 heißt sehr gut",
  outOfFive: "{{rating}} von 5",
  feedback: "Rückmeldung",
  sendFeedback: "Rückmeldung senden",
  feedbackSent: "Rückmeldung gesendet",
  feedbackQueued: "Gespeichert. Gesendet wird, sobald Sie wieder online sind.",
  notArrived: "Dieses Video ist noch nicht angekommen.",
  uploadTitle: "Ausführung aufnehmen",
  record: "Video aufnehmen",
  start: "Aufnahme starten",
  stop: "Aufnahme beenden",
  switchCamera: "Kamera wechseln",
  recorded: "{{seconds}} von {{limit}} Sekunden",
  openSettings: "Einstellungen öffnen",
  capture: {
    choose: "Zeigen Sie, wie Sie üben",
    denied: "Kamera und Mikrofon sind nicht erlaubt",
    unavailable: "Die Kamera konnte nicht aufnehmen",
  },
  captureHint: {
    choose:
      "Stellen Sie Ihr Handy so auf, dass die ganze Bewegung zu sehen ist. Bis zu 60 Sekunden und 100 MB.",
    denied:
      "Zum Aufnehmen braucht die App beides. Erlauben Sie es in den Einstellungen, oder wählen Sie ein vorhandenes Video.",
    deniedInBrowser:
      "Zum Aufnehmen braucht die App beides. Erlauben Sie es in den Website-Einstellungen neben der Adresszeile, oder wählen Sie ein vorhandenes Video.",
    unavailable:
      "Dieses Gerät hat keine Kamera oder kein Mikrofon, oder eine andere App nutzt sie gerade. Sie können stattdessen ein Video auswählen.",
  },
  private: "Nur Ihre Praxis sieht dieses Video.",
  send: "Video senden",
  startOver: "Neu beginnen",
  upload: {
    waiting: "Ihr Video ist gespeichert",
    failed: "Ihr Video wurde nicht gesendet",
    sent: "Ihr Video ist angekommen",
  },
  uploadHint: {
    waiting:
      "Sie können diese Seite verlassen. Der Upload läuft weiter, wenn die App geöffnet und online ist.",
    failed: "Senden Sie es erneut, oder verwerfen Sie es und nehmen Sie ein neues auf.",
    sent: "Die Rückmeldung finden Sie unter „Meine Videos“.",
  },
} satisfies typeof en;
