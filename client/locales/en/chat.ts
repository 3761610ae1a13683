export default {
  "title": "Chat",
  "message": "Message",
  "send": "Send",
  "you": "You",
  "image": "Picture",
  "video": "Video",
  "attach": "Add a picture or video",
  "sendMedia": {
    "image": "Send picture",
    "video": "Send video"
  },
  "open": {
    "image": "Enlarge picture",
    "video": "Play video"
  },
  "state": {
    "pending": "Pending",
    "failed": "Failed",
    "sent": "Sent",
    "read": "Read"
  },
  "unread_one": "1 unread",
  "unread_other": "{{count}} unread",
  "older": "Earlier messages",
  "olderFailed": "Earlier messages did not load. Try again",
  "empty": "No messages yet",
  "emptyForPatient": "Ask about your exercises or appointments. This chat is not for emergencies.",
  "emptyForTherapist": "Send an update, a picture or a short video.",
  "notLoaded": "Messages are not loaded",
  "notLoadedHint": "They appear when you are back online. You can write now, and it is sent then.",
  "notJoined": "Sees your messages after joining",
  "openPatient": "Open the patient's record",
  "noChats": "No chats yet",
  "noChatsHint": "Start one from a patient's page. Messages from patients appear here.",
  "choosePatient": "Choose a patient"
};
