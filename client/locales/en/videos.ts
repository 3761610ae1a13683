export default {
  "video": "Video",
  "exerciseVideo": "Exercise video",
  "show": "Videos to show",
  "seconds": "{{count}} s",
  "status": {
    "uploading": "Uploading",
    "awaiting_review": "Awaiting review",
    "reviewed": "Reviewed",
    "failed": "Failed"
  },
  "empty": {
    "awaiting_review": "No videos are waiting",
    "reviewed": "No reviewed videos yet"
  },
  "none": "No videos yet",
  "notLoaded": "Videos load when you are back online",
  "noneHint": "After an exercise, patients can record their form and send it to you.",
  "noneOfMineHint": "After an exercise, choose “Record my form” to get feedback from your therapist.",
  "toToday": "Go to today's exercises",
  "rating": "Execution",
  "ratingHint": "1 needs a lot of work, 5 is very good",
  "outOfFive": "{{rating}} of 5",
  "feedback": "Feedback",
  "sendFeedback": "Send feedback",
  "feedbackSent": "Feedback sent",
  "feedbackQueued": "Saved. It is sent when you are back online.",
  "notArrived": "This video has not arrived yet.",
  "uploadTitle": "Record my form",
  "record": "Record a video",
  "start": "Start recording",
  "stop": "Stop recording",
  "switchCamera": "Switch camera",
  "recorded": "{{seconds}} of {{limit}} seconds",
  "openSettings": "Open Settings",
  "capture": {
    "choose": "Show how you do it",
    "denied": "Camera and microphone are not allowed",
    "unavailable": "The camera could not record"
  },
  "captureHint": {
    "choose": "Stand your phone where the whole movement can be seen. Up to 60 seconds and 100 MB.",
    "denied": "Recording needs both. Allow them in Settings, or choose a video that you already have.",
    "deniedInBrowser": "Recording needs both. Allow them in the site settings beside the browser's address, or choose a video that you already have.",
    "unavailable": "This device has no camera or microphone, or another app is using them. You can choose a video instead."
  },
  "private": "Only your therapist sees this video.",
  "send": "Send video",
  "startOver": "Start over",
  "upload": {
    "waiting": "Your video is saved",
    "failed": "Your video was not sent",
    "sent": "Your video has arrived"
  },
  "uploadHint": {
    "waiting": "You can leave this screen. The upload goes on whenever the app is open and online.",
    "failed": "Retry, or discard it and record another.",
    "sent": "You will find the feedback under My videos."
  }
};
