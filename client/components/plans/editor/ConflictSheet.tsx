import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { SectionTitle } from "@/components/SectionTitle";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { OpenDraft } from "@/hooks/usePlanDrafts";
import { contentChanges } from "@shared/plans/changes";
import { mergeContent, type PlanContent } from "@shared/plans/content";

import { ChangeList } from "../ChangeList";

/** Shows what each device changed. The choice goes back into the editor, and nothing is sent yet. */
export function ConflictSheet({ draft, onClose }: { draft: OpenDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const { base, content, saved = base } = draft;

  function choose(chosen: PlanContent) {
    draft.resolve(chosen);
    onClose();
  }

  const footer = (
    <>
      <Button
        label={t("plans.conflict.combine")}
        onPress={() => choose(mergeContent(base, content, saved))}
      />
      <Button
        compact
        variant="secondary"
        label={t("plans.conflict.keepMine")}
        onPress={() => choose(content)}
      />
      <Button
        compact
        variant="secondary"
        label={t("plans.conflict.keepTheirs")}
        onPress={() => choose(saved)}
      />
    </>
  );

  return (
    <Sheet title={t("plans.conflict.title")} onClose={onClose} footer={footer}>
      <Stack gap="sm">
        <SectionTitle caps title={t("plans.conflict.theirs")} />
        <ChangeList changes={contentChanges(base, saved)} />
        <SectionTitle caps title={t("plans.conflict.mine")} />
        <ChangeList changes={contentChanges(base, content)} />
      </Stack>
      <Text variant="detail" color="secondary">
        {t("plans.conflict.hint")}
      </Text>
    </Sheet>
  );
}
