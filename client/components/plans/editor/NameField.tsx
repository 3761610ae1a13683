import { useTranslation } from "react-i18next";

import { TextField } from "@/components/TextField";
import type { OpenDraft } from "@/hooks/usePlanDrafts";
import { planLimits } from "@shared/plans/vocabulary";

export function NameField({ draft, error }: { draft: OpenDraft; error?: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("plans.fields.name")}
      maxLength={planLimits.nameLength}
      selectTextOnFocus={!draft.saved}
      error={error}
      value={draft.content.name}
      onChangeText={(name) => draft.edit((content) => ({ ...content, name }))}
    />
  );
}
