import type { PainDay, Week } from "../api/progress";
import { addDays, daysBetween, weekStart, type CalendarDate } from "../dates";
import type { Format } from "../format";
import type { Period } from "./breakdown";
import { ON_TARGET_PERCENT } from "./figure";

/** What a shape stands for; the screen and the printed report each bring their own colours. */
export type Ink = "accent" | "track" | "pain" | "mark" | "label" | "value";

/** A chart as a few SVG paths and labels, so that years of weeks cost no more elements than a month. */
export interface Drawing {
  width: number;
  height: number;
  paths: { d: string; ink: Ink; strokeWidth?: number; dashed?: boolean }[];
  labels: { x: number; y: number; text: string; ink: Ink; anchor: "middle" | "end" }[];
}

export const CHART_HEIGHT = 168;
export const CHART_FONT_SIZE = 11;
const [LEFT, TOP, BOTTOM] = [26, 22, CHART_HEIGHT - 22];
const DATE_LABEL_WIDTH = 68;
const HATCH_GAP = 6;

const round = (value: number) => Math.round(value * 10) / 10;
const line = (x1: number, y1: number, x2: number, y2: number) =>
  `M${round(x1)} ${round(y1)}L${round(x2)} ${round(y2)}`;
const yOf = (share: number) => BOTTOM - share * (BOTTOM - TOP);

function box(x: number, top: number, width: number) {
  const r = round(Math.min(6, width / 4, (BOTTOM - top) / 2));
  const [left, right, y] = [round(x), round(x + width), round(top)];
  return (
    `M${left} ${y + r}q0 ${-r} ${r} ${-r}H${right - r}q${r} 0 ${r} ${r}` +
    `V${BOTTOM - r}q0 ${r} ${-r} ${r}H${left + r}q${-r} 0 ${-r} ${-r}Z`
  );
}

function hatching(x: number, top: number, width: number) {
  const [w, h] = [width - 2, BOTTOM - top - 2];
  let d = "";
  for (let sum = HATCH_GAP; sum < w + h; sum += HATCH_GAP) {
    const [from, to] = [Math.max(0, sum - h), Math.min(w, sum)];
    d += line(x + 1 + from, top + 1 + sum - from, x + 1 + to, top + 1 + sum - to);
  }
  return d;
}

interface Frame {
  period: Period;
  width: number;
  format: Format;
  changeDates: readonly CalendarDate[];
}

/**
 * Both charts share one time axis of whole weeks, so that a day lies at the same place in each. A label stands
 * under the middle of its week and names the day that many days after Monday.
 */
function axisOf({ period, width, format, changeDates }: Frame, labelledDay = 0) {
  const weekCount = daysBetween(period.from, weekStart(period.to)) / 7 + 1;
  const slot = (width - LEFT) / weekCount;
  const xOf = (date: CalendarDate) => LEFT + ((daysBetween(period.from, date) + 0.5) / 7) * slot;
  const every = Math.ceil(DATE_LABEL_WIDTH / slot);
  const labels: Drawing["labels"] = [];
  // From the last week whose label does not run over the edge.
  for (let week = Math.floor(weekCount - 0.5 - 26 / slot); week >= 0; week -= every) {
    const start = addDays(period.from, 7 * week + labelledDay);
    const text = weekCount > 52 ? `${start.slice(5, 7)}/${start.slice(0, 4)}` : format.date(start, "short");
    const x = round(LEFT + (week + 0.5) * slot);
    labels.push({ x, y: CHART_HEIGHT - 5, text, ink: "label", anchor: "middle" });
  }
  const marks = changeDates
    .filter((date) => date >= period.from && date <= period.to)
    .map((date) => `M${round(xOf(date))} 7l-4 -7h8Z`);
  return { slot, xOf, labels, marks: { d: marks.join(""), ink: "mark" } as const };
}

function scaleLabels(values: number[], max: number): Drawing["labels"] {
  return values.map((value) => ({
    x: LEFT - 5,
    y: yOf(value / max) + 4,
    text: String(value),
    ink: "label",
    anchor: "end",
  }));
}

export function drawWeeks(frame: Frame): Drawing {
  const { slot, xOf, labels, marks } = axisOf(frame);
  const barWidth = Math.min(44, slot * 0.72);
  const centreOf = (week: Week) => xOf(addDays(week.start, 3));
  let [tracks, bars, outlines, hatches] = ["", "", "", ""];
  for (const week of frame.period.weeks) {
    if (week.adherence === null) continue;
    const [x, top] = [centreOf(week) - barWidth / 2, yOf(week.adherence / 100)];
    tracks += box(x, TOP, barWidth);
    if (slot >= 21)
      labels.push({
        x: centreOf(week),
        y: TOP - 4,
        text: String(week.adherence),
        ink: "value",
        anchor: "middle",
      });
    if (week.adherence === 0) continue;
    if (week.partial) {
      outlines += box(x, top, barWidth);
      hatches += hatching(x, top, barWidth);
    } else {
      bars += box(x, top, barWidth);
    }
  }
  const goal = yOf(ON_TARGET_PERCENT / 100);
  return {
    width: frame.width,
    height: CHART_HEIGHT,
    paths: [
      { d: tracks, ink: "track" },
      { d: bars, ink: "accent" },
      { d: outlines + hatches, ink: "accent", strokeWidth: Math.min(1.5, barWidth / 4) },
      { d: line(LEFT, goal, frame.width, goal), ink: "label", strokeWidth: 1, dashed: true },
      marks,
    ],
    labels: [...scaleLabels([0, 50, ON_TARGET_PERCENT, 100], 100), ...labels],
  };
}

export function drawPain(frame: Frame): Drawing {
  // Its dots are days, so a label must name the day that it stands under: Thursday.
  const { slot, xOf, labels, marks } = axisOf(frame, 3);
  const r = slot > 40 ? 3.5 : slot > 14 ? 2.5 : 1.2;
  const pointOf = ({ localDate, score }: PainDay) => `${round(xOf(localDate))} ${round(yOf(score / 10))}`;
  const points = frame.period.pain.map(pointOf);
  const dot = `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
  const scale = [0, 2, 4, 6, 8, 10];
  const rules = scale.map((score) => line(LEFT, yOf(score / 10), frame.width, yOf(score / 10)));
  return {
    width: frame.width,
    height: CHART_HEIGHT,
    paths: [
      { d: rules.join(""), ink: "track", strokeWidth: 1 },
      { d: points.length > 1 ? `M${points.join("L")}` : "", ink: "pain", strokeWidth: r > 2 ? 2 : 1 },
      { d: points.map((point) => `M${point}${dot}`).join(""), ink: "pain" },
      marks,
    ],
    labels: [...scaleLabels(scale, 10), ...labels],
  };
}
