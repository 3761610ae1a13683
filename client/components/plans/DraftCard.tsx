import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ListCard";
import { Tag } from "@/components/Tag";
import { dropDraft, putDraft, type Draft } from "@/hooks/usePlanDrafts";
import { toast } from "@/lib/overlays";

import { sizeFacts } from "./planFacts";
import { ThumbStrip } from "./ThumbStrip";

/** A plan or template that so far exists on this device alone. */
export function DraftCard({ draft, onPress }: { draft: Draft; onPress: () => void }) {
  const { t } = useTranslation();
  const { name, items } = draft.content;
  const title = name.trim() || t(draft.patientId ? "plans.new" : "plans.templates.new");

  function discard() {
    dropDraft(draft.id);
    toast.undo(t("plans.editor.removed", { title }), () => putDraft(draft));
  }

  return (
    <ListCard
      testID="draft-card"
      title={title}
      facts={sizeFacts(items, t)}
      edge="divider"
      onPress={onPress}
      menu={() => [{ label: t("common.discard"), icon: "trash-2", danger: true, onPress: discard }]}
    >
      <Tag tone="accent" icon="edit-2" label={t("plans.status.unfinished")} />
      <ThumbStrip items={items} />
    </ListCard>
  );
}
