import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { Toggle } from "@/components/Toggle";
import { saveTemplate } from "@/hooks/useTemplates";
import { errorText } from "@/lib/errorText";
import { newId } from "@/lib/ids";
import { toast } from "@/lib/overlays";
import { copyRows, type PlanContent } from "@shared/plans/content";
import { planLimits } from "@shared/plans/vocabulary";

export function SaveTemplateSheet({ source, onClose }: { source: PlanContent; onClose: () => void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(source.name);
  const [keepsNotes, setKeepsNotes] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const [error, setError] = useState<string>();

  async function save() {
    if (!name.trim()) return setError("required");
    if (isSaving) return;
    setSaving(true);
    try {
      await saveTemplate(newId(), {
        name,
        items: copyRows(source.items, { notes: keepsNotes, sides: false }, newId),
      });
      onClose();
      toast.success(t("plans.saved.template"));
    } catch (refusal) {
      setError(errorText(refusal));
      setSaving(false);
    }
  }

  return (
    <Sheet
      title={t("plans.actions.saveTemplate")}
      onClose={onClose}
      footer={<Button label={t("plans.templates.save")} loading={isSaving} onPress={() => void save()} />}
    >
      <TextField
        label={t("plans.templates.name")}
        hint={t("plans.templates.nameHint")}
        maxLength={planLimits.nameLength}
        selectTextOnFocus
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={() => void save()}
      />
      {source.items.some((row) => row.note) && (
        <Toggle
          label={t("plans.templates.keepNotes")}
          hint={t("plans.templates.keepNotesHint")}
          value={keepsNotes}
          onChange={setKeepsNotes}
        />
      )}
    </Sheet>
  );
}
