import { useTranslation } from "react-i18next";

import { Tag } from "@/components/Tag";
import { useFormat } from "@/hooks/useFormat";
import type { Plan } from "@shared/api/plans";

const tones = { draft: "brown", active: "success", ended: "neutral" } as const;

export function StatusTag({ plan: { status, startDate }, today }: { plan: Plan; today: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return status === "active" && startDate > today ? (
    <Tag tone="blue" label={t("plans.status.coming", { when: format.relative(startDate, today) })} />
  ) : (
    <Tag tone={tones[status]} label={t(`plans.status.${status}`)} />
  );
}
