export default {
  tiles: {
    appointments: "Appointments today",
    videos: "Videos to review",
    chats: "Unread chats",
    low: "Under 50\u00a0% adherence",
  },
  empty: {
    title: "Welcome to your practice",
    message: "Add a patient, give them a plan, and see here who is keeping up.",
    add: "Add your first patient",
    import: "Import a patient list",
  },
  appointments: { title: "Today's appointments", none: "No appointments today.", completed: "Completed" },
  low: { title: "Under 50\u00a0% in the last 7 days", none: "Nobody is under 50\u00a0%." },
  ending: { title: "Plans about to end", lastDay: "Last day: {{day}}" },
  comments: "Recent comments",
};
