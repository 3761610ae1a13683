import { useState } from "react";
import type { z } from "zod";

import { finishDraft, type OpenDraft } from "@/hooks/usePlanDrafts";
import { ApiError } from "@/lib/apiError";
import { errorText } from "@/lib/errorText";
import { i18n } from "@/lib/i18n";
import { toast } from "@/lib/overlays";

const noProblems: Record<string, string> = {};

interface Attempt {
  /** The input's rules, applied to the content. */
  checked: z.ZodSafeParseResult<unknown>;
  send: () => Promise<unknown>;
  onSaved: () => void;
}

/** Saves a draft. Whatever goes wrong, the draft stays; a stale version leads to the choice between the two. */
export function useSaving(id: string, draft: OpenDraft, refetch: () => Promise<unknown>) {
  const [isSaving, setSaving] = useState(false);
  const [isComparing, setComparing] = useState(false);
  const [refused, setRefused] = useState<{ content: unknown; problems: Record<string, string> }>();

  async function save({ checked, send, onSaved }: Attempt) {
    if (draft.hasConflict) return setComparing(true);
    if (!checked.success) {
      const problems = Object.fromEntries(
        checked.error.issues.map(({ path, message }) => [String(path[0]), message]),
      );
      setRefused({ content: draft.content, problems });
      return toast.error(i18n.t("plans.editor.checkFields"));
    }
    setSaving(true);
    try {
      await send();
      onSaved();
      finishDraft(id);
    } catch (error) {
      const code = error instanceof ApiError ? error.code : undefined;
      if (code === "stale_version" || code === "plan_ended" || code === "plan_not_draft") await refetch();
      if (code === "stale_version") setComparing(true);
      else toast.error(errorText(error));
      setSaving(false);
    }
  }

  // While a save is on its way, the saved record already shows it, which is no conflict.
  const hasConflict = draft.hasConflict && !isSaving;
  return {
    save,
    isSaving,
    hasConflict,
    isComparing: isComparing && hasConflict,
    setComparing,
    problems: refused?.content === draft.content ? refused.problems : noProblems,
  };
}

export type Saving = ReturnType<typeof useSaving>;
