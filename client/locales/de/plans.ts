export default {
  "one": "Plan",
  "new": "Neuer Plan",
  "defaultName": "Heimübungen {{date}}",
  "none": "Noch kein Plan",
  "noneHint": "Wählen Sie Übungen aus der Bibliothek oder beginnen Sie mit einer Vorlage.",
  "notOnDevice": "Pläne, die auf diesem Gerät nicht geöffnet wurden, erscheinen, sobald Sie online sind.",
  "notFound": "Plan nicht gefunden",
  "notFoundHint": "Vielleicht war es ein Entwurf, der gelöscht wurde.",
  "earlier": "Frühere Pläne",
  "history": "Verlauf",
  "from": "Ab {{date}}",
  "exercises_one": "{{count}} Übung",
  "exercises_other": "{{count}} Übungen",
  "minutes": "{{count}} Min. am Tag",
  "weeks": "{{count}} Wochen",
  "unknownExercise": "Übung",
  "unsavedHint": "Auf diesem Gerät gibt es Änderungen, die noch nicht gesendet wurden.",
  "lostOnSignOut_one": "Ungespeicherte Änderungen an 1 Plan oder Vorlage gehen verloren.",
  "lostOnSignOut_other": "Ungespeicherte Änderungen an {{count}} Plänen oder Vorlagen gehen verloren.",
  "deleteTitle": "„{{name}}“ löschen?",
  "searchPatients": "Patienten suchen",
  "noPatient": "Niemand gefunden",
  "tryOtherWords": "Versuchen Sie weniger oder andere Wörter.",
  "status": {
    "draft": "Entwurf",
    "active": "Aktiv",
    "ended": "Beendet",
    "coming": "Beginn: {{when}}",
    "unsaved": "Ungespeicherte Änderungen",
    "unfinished": "Unfertig, auf diesem Gerät"
  },
  "fields": {
    "name": "Name",
    "startDate": "Beginn",
    "endDate": "Ende"
  },
  "actions": {
    "open": "Plan ansehen",
    "preview": "Vorschau der Patientenansicht",
    "handout": "Ausdruck",
    "saveTemplate": "Als Vorlage speichern",
    "continue": "Als Kopie fortsetzen",
    "end": "Plan beenden",
    "deleteDraft": "Entwurf löschen",
    "discard": "Änderungen verwerfen"
  },
  "saved": {
    "draft": "Entwurf gespeichert",
    "activated": "Plan aktiviert",
    "changes": "Änderungen gespeichert",
    "ended": "Plan beendet",
    "template": "Vorlage gespeichert"
  },
  "end": {
    "title": "„{{name}}“ beenden?",
    "message": "Die Übungen sind ab heute nicht mehr fällig. Alle Einträge bleiben, und Sie können den Plan als Kopie fortsetzen."
  },
  "editor": {
    "title": "Plan bearbeiten",
    "autosaved": "Auf dem Gerät gesichert",
    "review_one": "Weiter mit {{count}} Übung",
    "review_other": "Weiter mit {{count}} Übungen",
    "chosen": "Gewählte Übungen",
    "add": "Übungen hinzufügen",
    "openLibrary": "Bibliothek öffnen",
    "emptyTitle": "Erste Übung wählen",
    "emptyHint": "Klicken Sie sie in der Bibliothek an, oder tippen Sie den Namen und drücken Sie Enter. Umschalt+Tab führt zurück zum Plan.",
    "all": "Für alle",
    "allTitle": "Für alle Übungen festlegen",
    "sideHint_one": "Für die eine einseitige Übung.",
    "sideHint_other": "Für die {{count}} einseitigen Übungen.",
    "length": "Dauer des Plans",
    "endsAtOnce": "Mit einem vergangenen Datum endet der Plan beim Speichern.",
    "replaces": "Wenn Sie diesen Plan aktivieren, endet „{{name}}“ am Tag vor seinem Beginn.",
    "removeNamed": "{{title}} entfernen",
    "removed": "Entfernt: {{title}}",
    "swapped": "Getauscht gegen {{title}}",
    "full": "Ein Plan enthält höchstens {{limit}} Übungen.",
    "checkFields": "Prüfen Sie die markierten Felder.",
    "saveDraft": "Als Entwurf",
    "activate": "Aktivieren",
    "saveChanges": "Änderungen speichern"
  },
  "row": {
    "more": "Last, Pause, Wochentage …",
    "moreWithSide": "Seite, Last, Wochentage …",
    "details": "Seite, Last und mehr",
    "duplicate": "Duplizieren",
    "swap": "Tauschen",
    "up": "Nach oben",
    "down": "Nach unten",
    "top": "An den Anfang",
    "bottom": "Ans Ende"
  },
  "dose": {
    "sets": "Sätze",
    "reps": "Wdh.",
    "holdSeconds": "Halten, Sek.",
    "perWeek": "Tage pro Woche",
    "timesPerDay": "Mal am Tag",
    "note": "Hinweis zur Übung",
    "countBy": "Gezählt in",
    "by": {
      "reps": "Wiederholungen",
      "hold": "Halten"
    },
    "side": "Seite",
    "load": "Last oder Band",
    "loadExample": "z. B. 2 kg",
    "band": "Bandfarbe",
    "rest": "Satzpause",
    "tempo": "Tempo",
    "tempoExample": "z. B. 3 s ab, 1 s auf",
    "weekdays": "Feste Wochentage",
    "weekdaysHint": "Ohne Auswahl verteilen sich die Tage über die Woche.",
    "demo": "Ansehen"
  },
  "side": {
    "none": "Keine",
    "left": "Links",
    "right": "Rechts",
    "each": "Beide"
  },
  "band": {
    "yellow": "Gelbes Band",
    "red": "Rotes Band",
    "green": "Grünes Band",
    "blue": "Blaues Band",
    "black": "Schwarzes Band"
  },
  "swap": {
    "title": "{{title}} tauschen",
    "keeps": "Die Dosierung bleibt: {{dose}}",
    "easier": "Leichter",
    "harder": "Schwerer",
    "other": "Andere Übung"
  },
  "start": {
    "action": "Mit Vorlage oder Plan beginnen",
    "short": "Aus Vorlage",
    "add": "Aus Vorlage oder Plan ergänzen",
    "title": "Beginnen mit",
    "source": {
      "templates": "Vorlage",
      "own": "Früherer Plan",
      "other": "Andere Akte"
    },
    "otherHint": "Übungen und Dosierung werden kopiert, nicht aber Planname, Hinweise und links oder rechts.",
    "noPlan": "Kein Plan zum Kopieren"
  },
  "addTo": {
    "patient": "{{title}}: für wen?",
    "plan": "Welcher Plan von {{name}}?",
    "present": "schon enthalten"
  },
  "conflict": {
    "notice": "Dies wurde auch auf einem anderen Gerät geändert. Ihre Änderungen bleiben hier erhalten.",
    "compare": "Vergleichen und wählen",
    "review": "Im Editor prüfen",
    "title": "Auf zwei Geräten geändert",
    "theirs": "Auf dem anderen Gerät",
    "mine": "Auf diesem Gerät",
    "combine": "Beides zusammenführen",
    "keepMine": "Nur die von diesem Gerät",
    "keepTheirs": "Nur die vom anderen Gerät",
    "hint": "Wo beide dasselbe geändert haben, gilt beim Zusammenführen dieses Gerät. Sie sehen das Ergebnis vor dem Speichern."
  },
  "change": {
    "created": "Angelegt",
    "activated": "Aktiviert",
    "ended": "Beendet",
    "reordered": "Reihenfolge geändert",
    "added": "Neu: {{title}}",
    "removed": "Entfernt: {{title}}",
    "swapped": "Getauscht: {{before}} → {{title}}",
    "note": "Hinweis: {{note}}",
    "noteRemoved": "Hinweis entfernt",
    "none": "offen"
  },
  "preview": {
    "title": "Das sieht {{name}}",
    "days": "Tag",
    "minutes": "etwa {{count}} Min.",
    "rest": "Ruhetag",
    "hint": "Für spätere Tage wird angenommen, dass alles Fällige erledigt wird."
  },
  "handout": {
    "language": "Sprache des Ausdrucks",
    "in": {
      "en": "Englisch",
      "de": "Deutsch"
    },
    "preparing": "Ausdruck wird vorbereitet",
    "incomplete": "Der Ausdruck ist unvollständig",
    "noPictures": "Einige Bilder konnten nicht geladen werden; prüfen Sie die Verbindung.",
    "noCode": "Es gibt keinen gültigen Einladungscode; einen neuen erstellen Sie in der Akte.",
    "anyway": "Trotzdem drucken"
  },
  "templates": {
    "edit": "Vorlage bearbeiten",
    "regions": "Körperregion",
    "new": "Neue Vorlage",
    "own": "Ihre Vorlagen",
    "starters": "Startvorlagen",
    "startersHint": "Von einem KI-Modell verfasste Ausgangspunkte, nicht klinisch geprüft. Sie entscheiden, was passt, und passen es an.",
    "search": "Vorlagen suchen",
    "noMatch": "Keine Vorlage gefunden",
    "name": "Name der Vorlage",
    "nameHint": "So heißt jeder Plan, der daraus entsteht.",
    "keepNotes": "Hinweise übernehmen",
    "keepNotesHint": "Nur, wenn sie nichts über diese Person aussagen.",
    "save": "Vorlage speichern",
    "use": "Für einen Plan verwenden",
    "adapt": "Kopie anpassen",
    "deleteMessage": "Daraus erstellte Pläne bleiben unverändert."
  }
};
