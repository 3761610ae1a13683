export default {
  "one": "Plan",
  "new": "New plan",
  "defaultName": "Home exercises {{date}}",
  "none": "No plan yet",
  "noneHint": "Pick exercises from the library, or start from a template.",
  "notOnDevice": "Plans that were not opened on this device show once you are online.",
  "notFound": "Plan not found",
  "notFoundHint": "It may have been a draft that was deleted.",
  "earlier": "Earlier plans",
  "history": "History",
  "from": "From {{date}}",
  "exercises_one": "{{count}} exercise",
  "exercises_other": "{{count}} exercises",
  "minutes": "{{count}} min a day",
  "weeks": "{{count}} weeks",
  "unknownExercise": "Exercise",
  "unsavedHint": "This device holds changes that the patient does not see yet.",
  "lostOnSignOut_one": "Unsaved changes to 1 plan or template will be lost.",
  "lostOnSignOut_other": "Unsaved changes to {{count}} plans or templates will be lost.",
  "deleteTitle": "Delete “{{name}}”?",
  "searchPatients": "Search patients",
  "noPatient": "No patient found",
  "tryOtherWords": "Try fewer or other words.",
  "status": {
    "draft": "Draft",
    "active": "Active",
    "ended": "Ended",
    "coming": "Starts: {{when}}",
    "unsaved": "Unsaved changes",
    "unfinished": "Unfinished, on this device"
  },
  "fields": {
    "name": "Name",
    "startDate": "Start",
    "endDate": "End"
  },
  "actions": {
    "open": "View plan",
    "preview": "Preview as the patient",
    "handout": "Handout",
    "saveTemplate": "Save as a template",
    "continue": "Continue as a copy",
    "end": "End plan",
    "deleteDraft": "Delete draft",
    "discard": "Discard changes"
  },
  "saved": {
    "draft": "Draft saved",
    "activated": "Plan activated",
    "changes": "Changes saved",
    "ended": "Plan ended",
    "template": "Template saved"
  },
  "end": {
    "title": "End “{{name}}”?",
    "message": "Its exercises are no longer due from today. What was logged stays, and you can continue it as a copy."
  },
  "editor": {
    "title": "Edit plan",
    "autosaved": "Kept on this device",
    "review_one": "Review {{count}} exercise",
    "review_other": "Review {{count}} exercises",
    "chosen": "Chosen exercises",
    "add": "Add exercises",
    "openLibrary": "Open the library",
    "emptyTitle": "Pick the first exercise",
    "emptyHint": "Click it in the library, or type its name and press Enter. Shift+Tab leads back to the plan.",
    "all": "Set all",
    "allTitle": "Set for all exercises",
    "sideHint_one": "For the one exercise that works one side at a time.",
    "sideHint_other": "For the {{count}} exercises that work one side at a time.",
    "length": "Length of the plan",
    "endsAtOnce": "With a past date, the plan ends when you save.",
    "replaces": "When you activate this plan, “{{name}}” ends on the day before it starts.",
    "removeNamed": "Remove {{title}}",
    "removed": "Removed: {{title}}",
    "swapped": "Swapped for {{title}}",
    "full": "A plan holds at most {{limit}} exercises.",
    "checkFields": "Check the marked fields.",
    "saveDraft": "Save draft",
    "activate": "Activate",
    "saveChanges": "Save changes"
  },
  "row": {
    "more": "Load, rest, weekdays …",
    "moreWithSide": "Side, load, weekdays …",
    "details": "Side, load and more",
    "duplicate": "Duplicate",
    "swap": "Swap",
    "up": "Move up",
    "down": "Move down",
    "top": "Move to the top",
    "bottom": "Move to the end"
  },
  "dose": {
    "sets": "Sets",
    "reps": "Reps",
    "holdSeconds": "Hold, seconds",
    "perWeek": "Days a week",
    "timesPerDay": "Times a day",
    "note": "Note for the patient",
    "countBy": "Counted in",
    "by": {
      "reps": "Repetitions",
      "hold": "Hold"
    },
    "side": "Side",
    "load": "Load or band",
    "loadExample": "e.g. 2 kg",
    "band": "Band colour",
    "rest": "Rest between sets",
    "tempo": "Tempo",
    "tempoExample": "e.g. 3 s down, 1 s up",
    "weekdays": "Fixed weekdays",
    "weekdaysHint": "Without them, the days are spread over the week.",
    "demo": "Demo"
  },
  "side": {
    "none": "None",
    "left": "Left",
    "right": "Right",
    "each": "Each"
  },
  "band": {
    "yellow": "Yellow band",
    "red": "Red band",
    "green": "Green band",
    "blue": "Blue band",
    "black": "Black band"
  },
  "swap": {
    "title": "Swap {{title}}",
    "keeps": "The dose stays: {{dose}}",
    "easier": "Easier",
    "harder": "Harder",
    "other": "Any other exercise"
  },
  "start": {
    "action": "Start from a template or plan",
    "short": "From a template",
    "add": "Add from a template or plan",
    "title": "Start from",
    "source": {
      "templates": "Templates",
      "own": "Earlier plan",
      "other": "Other patient"
    },
    "otherHint": "Exercises and doses are copied. The plan's name, its notes and left or right are not.",
    "noPlan": "No plan to copy"
  },
  "addTo": {
    "patient": "{{title}}: for whom?",
    "plan": "Which plan of {{name}}?",
    "present": "already in it"
  },
  "conflict": {
    "notice": "This was also changed on another device. Your changes are kept here.",
    "compare": "Compare and choose",
    "review": "Review in the editor",
    "title": "Changed on two devices",
    "theirs": "On the other device",
    "mine": "On this device",
    "combine": "Combine both",
    "keepMine": "Keep only this device's",
    "keepTheirs": "Keep only the other's",
    "hint": "Where both changed the same thing, combining keeps this device's. You see the result before you save it."
  },
  "change": {
    "created": "Created",
    "activated": "Activated",
    "ended": "Ended",
    "reordered": "Order changed",
    "added": "Added: {{title}}",
    "removed": "Removed: {{title}}",
    "swapped": "Swapped: {{before}} → {{title}}",
    "note": "Note: {{note}}",
    "noteRemoved": "Note removed",
    "none": "none"
  },
  "preview": {
    "title": "What {{name}} sees",
    "days": "Day",
    "minutes": "about {{count}} min",
    "rest": "Rest day",
    "hint": "Later days assume that everything due is done."
  },
  "handout": {
    "language": "Language of the handout",
    "in": {
      "en": "English",
      "de": "German"
    },
    "preparing": "Preparing the handout",
    "incomplete": "The handout is incomplete",
    "noPictures": "Some pictures could not be loaded; check your connection.",
    "noCode": "There is no valid invite code to print; the patient's page makes a new one.",
    "anyway": "Print anyway"
  },
  "templates": {
    "edit": "Edit template",
    "regions": "Body region",
    "new": "New template",
    "own": "Your templates",
    "starters": "Starter templates",
    "startersHint": "Starting points written by an AI model and not reviewed by a clinician. You decide what suits your patient, and adapt it.",
    "search": "Search templates",
    "noMatch": "No template found",
    "name": "Template name",
    "nameHint": "It becomes the name of each plan made from it.",
    "keepNotes": "Keep the notes",
    "keepNotesHint": "Only if they say nothing about this patient.",
    "save": "Save template",
    "use": "Use for a patient",
    "adapt": "Adapt a copy",
    "deleteMessage": "Plans made from it stay as they are."
  }
};
