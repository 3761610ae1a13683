import { randomUUID } from "node:crypto";
import { starterTemplates } from "@catalogue/templates";
import type { ParsedBody } from "@shared/api";
import type { Template } from "@shared/api/templates";
import type { Language } from "@shared/languages";
import { doseOf } from "@shared/plans/dose";
import { planLimits } from "@shared/plans/vocabulary";
import type { TemplateRow } from "../db/tables/templates";
import { Refusal } from "../errors";
import { existingRecord, ownRecord, type Context, type Therapist } from "./access";
import { announce } from "./announce";
import { requireExercises } from "./exercises";

type Input = ParsedBody<"POST /templates">;

const templateOf = (row: TemplateRow): Template => ({
  ...row,
  bodyRegion: null,
  items: JSON.parse(row.items),
});

export async function listOwnTemplates({ db, caller }: Context<Therapist>) {
  const rows = await db
    .selectFrom("templates")
    .selectAll()
    .where("practiceId", "=", caller.practiceId)
    .execute();
  return rows.map(templateOf).sort((a, b) => a.name.localeCompare(b.name));
}

export async function listTemplates(context: Context<Therapist>, language: Language) {
  return [...(await listOwnTemplates(context)), ...starterTemplates(language)];
}

/** A row without an id takes that of the stored row in its place, so that a repeated save changes nothing. */
async function itemsToStore(context: Context<Therapist>, { items }: Input, stored: Template["items"] = []) {
  await requireExercises(
    context,
    items.map(({ exerciseId }) => exerciseId),
  );
  const taken = new Set(items.map(({ id }) => id));
  const rows = items.map((item, at) => {
    const before = stored[at];
    const isFree = before?.exerciseId === item.exerciseId && !taken.has(before.id);
    return {
      id: item.id ?? (isFree ? before.id : randomUUID()),
      exerciseId: item.exerciseId,
      ...doseOf(item),
    };
  });
  return JSON.stringify(rows);
}

export async function createTemplate(context: Context<Therapist>, input: Input) {
  const { db, caller } = context;
  const existing = await existingRecord(context, "templates", input.id);
  if (existing) return templateOf(existing);

  const { count } = await db
    .selectFrom("templates")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("practiceId", "=", caller.practiceId)
    .executeTakeFirstOrThrow();
  if (count >= planLimits.templates) throw new Refusal("too_many_templates");

  const items = await itemsToStore(context, input);
  const row = {
    id: input.id ?? randomUUID(),
    practiceId: caller.practiceId,
    name: input.name,
    version: 1,
    items,
  };
  await db.insertInto("templates").values(row).execute();
  announce(context, ["GET /templates"]);
  return templateOf(row);
}

export async function updateTemplate(
  context: Context<Therapist>,
  id: string,
  input: ParsedBody<"PUT /templates/:id">,
) {
  const stored = await ownRecord(context, "templates", id);
  const items = await itemsToStore(context, input, templateOf(stored).items);
  if (stored.name === input.name && stored.items === items) return templateOf(stored);
  if (stored.version !== input.version) throw new Refusal("stale_version");

  const changes = { name: input.name, items, version: stored.version + 1 };
  await context.db.updateTable("templates").set(changes).where("id", "=", id).execute();
  announce(context, ["GET /templates"]);
  return templateOf({ ...stored, ...changes });
}

export async function deleteTemplate(context: Context<Therapist>, id: string) {
  await ownRecord(context, "templates", id);
  await context.db.deleteFrom("templates").where("id", "=", id).execute();
  announce(context, ["GET /templates"]);
}
