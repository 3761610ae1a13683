import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useInvoices, useOutstanding, type InvoiceFilter } from "@/hooks/useInvoices";
import { euroText } from "@shared/invoices/money";

const FIRST_PAGE = 50;

/** The newest invoices, and twice as many with each `showMore`. */
export function useInvoicePages(filter: InvoiceFilter) {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useInvoices({ ...filter, limit });
  const hasMore = (query.data?.length ?? 0) >= limit;
  return { query, showMore: hasMore ? () => setLimit(2 * limit) : undefined };
}

export function useOutstandingText() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { data } = useOutstanding();
  return data && t("invoices.outstanding", { amount: euroText(data.totalCents, language) });
}
