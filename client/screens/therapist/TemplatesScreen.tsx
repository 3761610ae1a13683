import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DraftCard } from "@/components/plans/DraftCard";
import { EditSyncStatus } from "@/components/plans/EditSyncStatus";
import { TemplateList } from "@/components/plans/TemplateList";
import { TemplateSheet } from "@/components/plans/TemplateSheet";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { dropDraft, putDraft, useDrafts } from "@/hooks/usePlanDrafts";
import { deleteTemplate, isStarter, useTemplates } from "@/hooks/useTemplates";
import { errorText } from "@/lib/errorText";
import { newId } from "@/lib/ids";
import { confirm, toast, type MenuItems } from "@/lib/overlays";
import type { ScreenProps } from "@/navigation/types";
import type { Template } from "@shared/api/templates";
import { copyRows, emptyContent } from "@shared/plans/content";

export default function TemplatesScreen({ navigation }: ScreenProps<"Templates">) {
  const { t } = useTranslation();
  const templates = useTemplates();
  const drafts = useDrafts(null);
  const [shown, setShown] = useState<Template>();

  function edit(templateId: string) {
    setShown(undefined);
    navigation.navigate("TemplateEditor", { templateId });
  }

  function editCopy({ name, items }: Template) {
    const id = newId();
    const content = { ...emptyContent, name, items: copyRows(items, { notes: true, sides: true }, newId) };
    putDraft({ id, patientId: null, base: emptyContent, content });
    edit(id);
  }

  async function remove(template: Template) {
    const question = {
      title: t("plans.deleteTitle", { name: template.name }),
      message: t("plans.templates.deleteMessage"),
    };
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), danger: true }))) return;
    await deleteTemplate(template);
    dropDraft(template.id);
  }

  const menu = (template: Template): MenuItems => [
    !isStarter(template) && { label: t("common.edit"), icon: "edit-2", onPress: () => edit(template.id) },
    { label: t("plans.templates.adapt"), icon: "copy", onPress: () => editCopy(template) },
    !isStarter(template) && {
      label: t("common.delete"),
      icon: "trash-2",
      danger: true,
      onPress: () => void remove(template).catch((error: unknown) => toast.error(errorText(error))),
    },
  ];

  const unfinished = (
    <Stack gap="sm">
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} onPress={() => edit(draft.id)} />
      ))}
    </Stack>
  );

  return (
    <Screen
      title={t("common.nav.Templates")}
      scroll={false}
      add={{ label: t("plans.templates.new"), onPress: () => edit(newId()) }}
    >
      <QueryState query={templates}>
        {(all) => (
          <TemplateList
            templates={all}
            header={unfinished}
            onPress={setShown}
            menu={menu}
            wrap={({ id }, card) => (
              <EditSyncStatus recordId={id} onEdit={() => edit(id)}>
                {card}
              </EditSyncStatus>
            )}
          />
        )}
      </QueryState>
      {shown && (
        <TemplateSheet
          template={shown}
          onEdit={() => (isStarter(shown) ? editCopy(shown) : edit(shown.id))}
          onClose={() => setShown(undefined)}
        />
      )}
    </Screen>
  );
}
