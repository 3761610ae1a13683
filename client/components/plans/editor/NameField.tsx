import { memo } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/TextField";
import type { OpenDraft } from "@/hooks/usePlanDrafts";
import { planLimits } from "@shared/plans/vocabulary";

interface NameFieldProps {
  name: string;
  edit: OpenDraft["edit"];
  error?: string;
}

export const NameField = memo(function NameField({ name, edit, error }: NameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("plans.fields.name")}
      maxLength={planLimits.nameLength}
      selectTextOnFocus
      error={error}
      value={name}
      onChangeText={(typed) => edit((content) => ({ ...content, name: typed }))}
    />
  );
});
