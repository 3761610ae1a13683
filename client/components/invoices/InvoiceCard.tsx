import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ListCard";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import type { Invoice } from "@shared/api/invoices";
import { euroText } from "@shared/invoices/money";

import { InvoiceTag } from "./InvoiceTag";
import { PdfButton } from "./PdfButton";

interface InvoiceCardProps {
  invoice: Invoice;
  /** Whose list it is in: the practice's, one patient's tab, or the patient's own. */
  list: "practice" | "tab" | "own";
}

export function InvoiceCard({ invoice, list }: InvoiceCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, number, issueDate, dueDate, status } = invoice;
  const open = () => navigation.navigate("InvoiceEditor", { invoiceId: id });
  return (
    <SyncStatus recordId={id}>
      <ListCard
        testID="invoice"
        title={list === "practice" ? invoice.patientName : (number ?? t("invoices.invoice"))}
        facts={[
          list === "practice" && number,
          issueDate && format.date(issueDate),
          list === "own" &&
            status === "issued" &&
            dueDate &&
            t("invoices.due", { date: format.date(dueDate) }),
        ]}
        trailing={
          <Stack gap="xs" style={{ alignItems: "flex-end" }}>
            <Text variant="cardTitle">{euroText(invoice.totalCents, format.language)}</Text>
            <Stack row>
              <InvoiceTag invoice={invoice} />
            </Stack>
          </Stack>
        }
        edge={status === "paid" || status === "void" ? "divider" : "accent"}
        onPress={list === "own" ? undefined : open}
        footer={list === "own" && <PdfButton invoice={invoice} label="downloadPdf" />}
      />
    </SyncStatus>
  );
}
