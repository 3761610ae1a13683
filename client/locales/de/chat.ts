import type en from "../en/chat";

export default {
  title: "Chat",
  message: "Nachricht",
  send: "Senden",
  you: "Sie",
  image: "Bild",
  video: "Video",
  attach: "Bild oder Video anhängen",
  sendMedia: {
    image: "Bild senden",
    video: "Video senden",
  },
  open: {
    image: "Bild vergrößern",
    video: "Video abspielen",
  },
  state: {
    pending: "Ausstehend",
    failed: "Fehlgeschlagen",
    sent: "Gesendet",
    read: "Gelesen",
  },
  unread_one: "1 ungelesen",
  unread_other: "{{count}} ungelesen",
  older: "Frühere Nachrichten",
  olderFailed: "Frühere Nachrichten nicht geladen. Erneut versuchen",
  empty: "Noch keine Nachrichten",
  emptyForPatient: "Fragen Sie zu Ihren Übungen oder Terminen. Dieser Chat ist nicht für Notfälle gedacht.",
  emptyForTherapist: "Senden Sie eine Nachricht, ein Bild oder ein kurzes Video.",
  notLoaded: "Nachrichten sind nicht geladen",
  notLoadedHint:
    "Sie erscheinen, sobald Sie wieder online sind. Sie können schon schreiben; gesendet wird dann.",
  notJoined: "Sieht Ihre Nachrichten nach dem Beitritt",
  openPatient: "Patientenakte öffnen",
  noChats: "Noch keine Chats",
  noChatsHint: "Beginnen Sie einen in der Patientenakte. Nachrichten Ihrer Patienten erscheinen hier.",
  choosePatient: "Patienten auswählen",
} satisfies typeof en;
