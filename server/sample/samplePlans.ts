import { randomUUID } from "node:crypto";
import { starterTemplates } from "@catalogue/templates";
import type { Plan } from "@shared/api/plans";
import { addDays, datesBetween, dayNumber, daysBetween, earlierOf } from "@shared/dates";
import { efforts, skipReasons } from "@shared/plans/vocabulary";
import { insertRows } from "../db/copy";
import type { CompletionRow } from "../db/tables/plans";
import { found } from "../errors";
import type { Context, Therapist } from "../services/access";
import { createPlan } from "../services/planSaves";
import { comments } from "./madeUpWords";
import type { Random } from "./random";

const PLAN_DAYS = 84;
const templates = starterTemplates("en");

export interface Course {
  patientId: string;
  templateId: string;
  from: string;
  today: string;
  /** The last day of the last plan. */
  until: string;
  /** The share of what is due that the patient does. */
  diligence: number;
}

function* logsOf(plan: Plan, course: Course, practiceId: string, random: Random): Generator<CompletionRow> {
  const { patientId, from, today, diligence } = course;
  for (const localDate of datesBetween(
    plan.startDate,
    earlierOf(plan.endDate ?? today, addDays(today, -1)),
  )) {
    const pain = 6 - (4 * daysBetween(from, localDate)) / daysBetween(from, today);
    const isActiveDay = random.chance(diligence);
    const at = `${localDate}T${random.between(10, 18)}:${random.between(10, 59)}:00.000Z`;
    for (const { id, perWeek, order } of plan.items) {
      const isDue = (dayNumber(localDate) * perWeek) % 7 < perWeek;
      const isSkipped = !isActiveDay || random.chance(0.05);
      if (!isDue || (isSkipped && !random.chance(0.06))) continue;
      const isRated = !isSkipped && order < 2 && random.chance(0.6);
      yield {
        id: randomUUID(),
        practiceId,
        patientId,
        planItemId: id,
        completedAt: at,
        changedAt: at,
        localDate,
        painScore: isRated ? Math.round(pain) + random.between(-1, 1) : null,
        effort: isRated ? random.pick(efforts) : null,
        comment: isRated && random.chance(0.05) ? random.pick(comments) : null,
        skipReason: isSkipped ? random.pick(skipReasons) : null,
        byTherapist: 0,
        undoneAt: null,
      };
    }
  }
}

/** One twelve-week plan after another, each saved on its first day, with its logs. Returns their number. */
export async function fillCourse(context: Context<Therapist>, course: Course, random: Random) {
  const template = found(templates.find(({ id }) => id === course.templateId));
  const items = template.items.map(({ id: _templateItem, ...item }) => item);
  let logCount = 0;
  for (let startDate = course.from; startDate <= earlierOf(course.today, course.until);) {
    const isLast = daysBetween(startDate, course.today) < PLAN_DAYS + 14;
    const endDate = isLast ? course.until : addDays(startDate, PLAN_DAYS - 1);
    const plan = await createPlan(
      { ...context, now: earlierOf(`${startDate}T09:00:00.000Z`, context.now) },
      { patientId: course.patientId, name: template.name, startDate, endDate, status: "active", items },
    );
    const logs = [...logsOf(plan, course, context.caller.practiceId, random)];
    await insertRows(context.db, "completions", logs);
    logCount += logs.length;
    startDate = addDays(endDate, 1);
  }
  return logCount;
}
