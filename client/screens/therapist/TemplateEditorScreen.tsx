import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Builder } from "@/components/plans/editor/Builder";
import { NameField } from "@/components/plans/editor/NameField";
import { useSaving } from "@/components/plans/editor/useSaving";
import { LoadingState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { useDraft } from "@/hooks/usePlanDrafts";
import { isStarter, saveTemplate, useTemplates } from "@/hooks/useTemplates";
import { confirmDiscard, toast } from "@/lib/overlays";
import type { ScreenProps } from "@/navigation/types";
import { templateInput } from "@shared/api/templates";
import { emptyContent } from "@shared/plans/content";

export default function TemplateEditorScreen({ route, navigation }: ScreenProps<"TemplateEditor">) {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const templates = useTemplates();
  const template = templates.data?.find((other) => other.id === templateId && !isStarter(other));
  const draft = useDraft(templateId, null, template, emptyContent);
  const saving = useSaving(templateId, draft, templates.refetch);
  const { content } = draft;
  const title = t(template ? "plans.templates.edit" : "plans.templates.new");

  const save = () =>
    saving.save({
      checked: templateInput.safeParse(content),
      send: () => saveTemplate(templateId, content, template?.version),
      onSaved() {
        toast.success(t("plans.saved.template"));
        navigation.goBack();
      },
    });

  async function discard() {
    if (!(await confirmDiscard())) return;
    draft.discard();
    navigation.goBack();
  }

  if (!templates.data) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Builder
      {...{ title, draft, saving }}
      facts={[draft.isDirty && t("plans.editor.autosaved")]}
      fields={<NameField name={content.name} edit={draft.edit} error={saving.problems.name} />}
      menu={() => [
        { label: t("plans.actions.discard"), icon: "trash-2", danger: true, onPress: () => void discard() },
      ]}
      footer={
        <Button
          icon="check"
          label={t("plans.templates.save")}
          loading={saving.isSaving}
          disabled={content.items.length === 0}
          onPress={() => void save()}
        />
      }
    />
  );
}
