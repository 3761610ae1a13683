import { useTranslation } from "react-i18next";

import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import { Tag } from "@/components/Tag";
import type { Invoice } from "@shared/api/invoices";

const tones = {
  draft: "neutral",
  issued: "blue",
  overdue: "error",
  paid: "success",
  void: "neutral",
} as const;

export function InvoiceTag({ invoice: { status, dueDate } }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { today } = usePracticeCalendar();
  const shown = status === "issued" && dueDate && dueDate < today ? "overdue" : status;
  return <Tag label={t(`invoices.status.${shown}`)} tone={tones[shown]} />;
}
