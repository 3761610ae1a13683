import type { Language } from "../languages";

export const handoutWords = {
  en: {
    fileName: "Exercises",
    from: (date: string) => `From ${date}`,
    minutes: (count: number) => `about ${count} min a day`,
    start: "Start",
    end: "End",
    note: "Note",
    grid: "Tick each day on which you do an exercise",
    gridHint: "Grey days are days off. Bring this sheet to your next appointment.",
    gridHintPlain: "Bring this sheet to your next appointment.",
    pain: "Pain, 0 (none) to 10",
    invite: "Your exercises on your phone",
    inviteHow: (address: string) => `Scan the square, or open ${address} and enter this code:`,
    validUntil: (date: string) => `Valid until ${date}`,
  },
  de: {
    fileName: "Übungen",
    from: (date: string) => `Ab ${date}`,
    minutes: (count: number) => `etwa ${count} Min. am Tag`,
    start: "Start",
    end: "Ende",
    note: "Hinweis",
    grid: "Haken Sie jeden Tag ab, an dem Sie eine Übung machen",
    gridHint: "Graue Tage sind frei. Bringen Sie dieses Blatt zum nächsten Termin mit.",
    gridHintPlain: "Bringen Sie dieses Blatt zum nächsten Termin mit.",
    pain: "Schmerz, 0 (keiner) bis 10",
    invite: "Ihre Übungen auf dem Handy",
    inviteHow: (address: string) =>
      `Scannen Sie das Quadrat, oder öffnen Sie ${address} und geben Sie diesen Code ein:`,
    validUntil: (date: string) => `Gültig bis ${date}`,
  },
} satisfies Record<Language, unknown>;
