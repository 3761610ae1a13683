export default {
  tiles: {
    appointments: "Termine heute",
    videos: "Videos zu prüfen",
    chats: "Ungelesene Chats",
    low: "Adhärenz unter 50\u00a0%",
  },
  empty: {
    title: "Willkommen in Ihrer Praxis",
    message: "Legen Sie einen Patienten an, geben Sie ihm einen Plan und sehen Sie hier, wer dranbleibt.",
    add: "Ersten Patienten anlegen",
    import: "Patientenliste importieren",
  },
  appointments: { title: "Heutige Termine", none: "Heute keine Termine.", completed: "Erledigt" },
  low: { title: "Unter 50\u00a0% in den letzten 7 Tagen", none: "Niemand liegt unter 50\u00a0%." },
  ending: { title: "Bald endende Pläne", lastDay: "Letzter Tag: {{day}}" },
  comments: "Neue Kommentare",
};
