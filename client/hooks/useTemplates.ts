import { useMemo } from "react";

import { removeById, upsertById } from "@/lib/lists";
import { queueWrite, submitWrite, type WriteTo } from "@/lib/outbox";
import { defineQuery, useApiQuery } from "@/lib/queries";
import type { Template } from "@shared/api/templates";
import { contentOf, type PlanContent } from "@shared/plans/content";
import { doseOf } from "@shared/plans/dose";

import { useLanguage } from "./useLanguage";

function withSave(
  templates: Template[],
  write: WriteTo<"POST /templates"> | WriteTo<"PUT /templates/:id">,
  id = "",
) {
  const known = templates.find((template) => template.id === id);
  if (write.result && known && known.version > write.result.version) return templates;
  const { name, items } = contentOf(write.body);
  const version = "version" in write.body ? write.body.version : 1;
  return upsertById(
    templates,
    write.result ?? { id, practiceId: "", bodyRegion: null, name, items, version },
  );
}

const templatesQuery = defineQuery("GET /templates", {
  pending: {
    "POST /templates": (templates, write) => withSave(templates, write, write.body.id),
    "PUT /templates/:id": (templates, write) => withSave(templates, write, write.params.id),
    "DELETE /templates/:id": (templates, { params }) => removeById(templates, params.id),
  },
  whenUnknown: () => [],
});

export const isStarter = (template: Template) => template.practiceId === null;

/** The practice's own templates by name, then the starters. */
export function useTemplates() {
  const { data: all, error, refetch } = useApiQuery(templatesQuery, { query: { lang: useLanguage() } });
  const data = useMemo(() => {
    const own = all?.filter((template) => !isStarter(template)).sort((a, b) => a.name.localeCompare(b.name));
    return own?.concat(all?.filter(isStarter) ?? []);
  }, [all]);
  return { data, error, refetch };
}

/** Creates the template, or with its `version`, changes it. Throws an `ApiError` when that is stale. */
export function saveTemplate(id: string, content: Pick<PlanContent, "name" | "items">, version?: number) {
  const name = content.name.trim();
  const items = content.items.map((row) => ({ ...doseOf(row), id: row.id, exerciseId: row.exerciseId }));
  return version === undefined
    ? submitWrite("POST /templates", { body: { id, name, items } }, { label: name })
    : submitWrite("PUT /templates/:id", { params: { id }, body: { name, items, version } }, { label: name });
}

export const deleteTemplate = ({ id, name }: Template) =>
  queueWrite("DELETE /templates/:id", { params: { id } }, { label: name });
