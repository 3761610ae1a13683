import { useTranslation } from "react-i18next";

import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import type { Invoice } from "@shared/api/invoices";
import { euroText } from "@shared/invoices/money";

export function Totals(totals: Pick<Invoice, "taxRate" | "subtotalCents" | "taxCents" | "totalCents">) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = [
    [t("invoices.subtotal"), totals.subtotalCents, "row"],
    [t("invoices.tax", { rate: format.number(totals.taxRate) }), totals.taxCents, "row"],
    [t("invoices.total"), totals.totalCents, "section"],
  ] as const;
  return (
    <Stack gap="xs" testID="totals">
      {rows.map(([label, cents, variant]) => (
        <Stack key={label} row style={{ justifyContent: "space-between" }}>
          <Text variant={variant}>{label}</Text>
          <Text variant={variant}>{euroText(cents, format.language)}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
