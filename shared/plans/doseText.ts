import type { Dose, DoseInput } from "../api/plans";
import type { Weekday } from "../dates";
import { formats } from "../format";
import type { Language } from "../languages";
import { changedDoseFields, doseOf } from "./dose";
import type { Side } from "./vocabulary";

const words = {
  en: {
    sets: (count: number) => `${count} ${count === 1 ? "set" : "sets"}`,
    reps: (count: number) => `${count} ${count === 1 ? "rep" : "reps"}`,
    hold: (duration: string) => `hold ${duration}`,
    rest: (duration: string) => `${duration} rest`,
    tempo: (tempo: string) => `Tempo: ${tempo}`,
    daily: "Every day",
    perWeek: (days: number) => `${days}× a week`,
    perDay: (times: number) => `${times}× a day`,
    sides: { left: "Left side", right: "Right side", each: "Each side" },
    nothing: "none",
  },
  de: {
    sets: (count: number) => `${count} ${count === 1 ? "Satz" : "Sätze"}`,
    reps: (count: number) => `${count} Wdh.`,
    hold: (duration: string) => `${duration} halten`,
    rest: (duration: string) => `${duration} Pause`,
    tempo: (tempo: string) => `Tempo: ${tempo}`,
    daily: "Jeden Tag",
    perWeek: (days: number) => `${days}× pro Woche`,
    perDay: (times: number) => `${times}× am Tag`,
    sides: { left: "Linke Seite", right: "Rechte Seite", each: "Je Seite" },
    nothing: "entfällt",
  },
} satisfies Record<Language, unknown>;

/** "45 s", "90 s", "2 min", "2 min 30 s". */
export function durationText(seconds: number) {
  if (seconds < 120) return `${seconds} s`;
  return `${Math.floor(seconds / 60)} min${seconds % 60 ? ` ${seconds % 60} s` : ""}`;
}

/** "3 × 10" or "3 × 30 s", where space is short. */
export const shortAmountText = ({ sets, reps, holdSeconds }: DoseInput) =>
  `${sets} × ${holdSeconds ? durationText(holdSeconds) : reps}`;

/** "3 sets × 10 reps" or "3 sets × hold 30 s". */
export function amountText({ sets, reps, holdSeconds }: DoseInput, language: Language) {
  const own = words[language];
  return `${own.sets(sets)} × ${holdSeconds ? own.hold(durationText(holdSeconds)) : own.reps(reps ?? 0)}`;
}

/** "3× a week", "Every day", "3× a day" or "Mon, Wed, Fri, 2× a day". */
export function frequencyText({ perWeek, weekdays, timesPerDay }: DoseInput, language: Language) {
  const own = words[language];
  const perDay = timesPerDay && timesPerDay > 1 ? own.perDay(timesPerDay) : null;
  if ((weekdays?.length || perWeek) === 7) return perDay ?? own.daily;
  const days = weekdays?.map((day) => formats[language].weekday(day as Weekday)).join(", ");
  return [days || own.perWeek(perWeek), perDay].filter(Boolean).join(", ");
}

export const sideText = (side: Side, language: Language) => words[language].sides[side];

/** Side, load, rest and tempo, as far as they are set. */
export function detailTexts({ side, load, restSeconds, tempo }: DoseInput, language: Language): string[] {
  const own = words[language];
  return [
    side && own.sides[side],
    load,
    typeof restSeconds === "number" && own.rest(durationText(restSeconds)),
    tempo && own.tempo(tempo),
  ].filter((text): text is string => Boolean(text));
}

/** The whole dose but its note, as a list of facts. */
export const doseFacts = (dose: DoseInput, language: Language) => [
  amountText(dose, language),
  frequencyText(dose, language),
  ...detailTexts(dose, language),
];

export const doseText = (dose: DoseInput, language: Language) => doseFacts(dose, language).join(" · ");

/** Each part that differs, as "2 sets × 10 reps → 3 sets × 10 reps". The note is left out. */
export function doseChangeTexts(before: DoseInput, after: DoseInput, language: Language): string[] {
  const partOf = (dose: Dose, field: keyof Dose) => {
    if (field === "sets" || field === "reps" || field === "holdSeconds") return amountText(dose, language);
    if (field === "perWeek" || field === "weekdays" || field === "timesPerDay")
      return frequencyText(dose, language);
    return detailTexts({ sets: 1, perWeek: 1, [field]: dose[field] }, language)[0];
  };
  const texts = changedDoseFields(before, after).flatMap((field) => {
    const [was, is] = [partOf(doseOf(before), field), partOf(doseOf(after), field)];
    if (was === is) return [];
    return was ? `${was} → ${is ?? words[language].nothing}` : `+ ${is}`;
  });
  return [...new Set(texts)];
}
