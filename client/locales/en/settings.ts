export default {
  account: "Account",
  profile: "Profile",
  name: "Your name",
  practice: "Practice details",
  display: "Display",
  language: "Language",
  appearance: "Appearance",
  system: "Device",
  light: "Light",
  dark: "Dark",
  data: "Your data",
  privacy: "Privacy notice",
  password: {
    title: "Change password",
    current: "Current password",
    new: "New password",
    hint: "At least 8 characters. Your other devices are signed out.",
  },
  number: {
    title: "Next invoice number",
    intro:
      "Coming from other software? Carry on with its count for this year. The number can only be raised, never lowered again.",
    field: "Running number",
    hint: "The next invoice will be {{number}}.",
  },
  notifications: {
    title: "Notifications",
    allow: "Allow notifications",
    denied: "Notifications are off in this device's settings. Badges in the app still work.",
    plans: "New and changed plans",
    messages: "Messages",
    videos: "Videos to review",
    feedback: "Feedback on videos",
    appointments: "Appointments",
    invoices: "Invoices",
    joins: "Patients who join",
    reach:
      "These reach you only while the app is running, since no outside push service is used. You see what you missed when you open it.",
  },
  export: {
    title: "Export my data",
    action: "Save export",
    patient: "One JSON file with everything that is stored about you, your therapist's notes included.",
    therapist:
      "One JSON file with your account and your whole practice: every patient's record, your exercises, templates and invoices. Keep it safe.",
    links:
      "Pictures, videos and PDFs are in it as links. They work for at least an hour, while you stay signed in.",
  },
  deletion: {
    title: "Delete my account",
    patient:
      "Your account is closed at once. After {{days}} days it is erased, with your plans, logs, messages and videos. Issued invoices are kept, as the law requires. Your therapist is told, and may save your treatment record first.",
    therapist:
      "Your account and your practice are closed at once, for your patients too. After {{days}} days every record is erased. Only issued invoices remain, with whoever runs the server.",
    exportFirst: "This cannot be undone. Save your export first, and download the files that it links to.",
    password: "Your password",
    action: "Delete account",
    done: "Your account is closed. Your data will be erased on {{date}}.",
  },
};
