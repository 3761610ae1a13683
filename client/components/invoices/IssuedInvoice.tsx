import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { joinFacts, Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import type { Invoice } from "@shared/api/invoices";
import { euroText } from "@shared/invoices/money";

import { askToSettle } from "./invoiceActions";
import { InvoiceTag } from "./InvoiceTag";
import { PdfButton } from "./PdfButton";
import { Totals } from "./Totals";

/** Issued, paid or void: none of it can be edited or deleted. */
export function IssuedInvoice({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { issueDate, dueDate, snapshot } = invoice;
  const isOpen = invoice.status === "issued";
  const euro = (cents: number) => euroText(cents, format.language);
  return (
    <Screen
      width="form"
      title={invoice.number ?? t("invoices.invoice")}
      actions={<InvoiceTag invoice={invoice} />}
      footer={
        isOpen && (
          <Button icon="check" label={t("invoices.pay.action")} onPress={() => askToSettle(invoice, "pay")} />
        )
      }
    >
      <SyncStatus recordId={invoice.id} />
      <Card>
        <Text variant="cardTitle">{invoice.patientName}</Text>
        {snapshot?.patient.address ? <Text variant="row">{snapshot.patient.address}</Text> : null}
        <Text variant="detail" color="secondary">
          {joinFacts([
            issueDate && t("invoices.issuedOn", { date: format.date(issueDate) }),
            dueDate && t("invoices.due", { date: format.date(dueDate) }),
          ])}
        </Text>
      </Card>
      <Card flush>
        {invoice.lines.map((line, index) => (
          <Row
            key={line.id}
            divider={index > 0}
            title={line.description}
            facts={[
              line.serviceDate && format.date(line.serviceDate),
              `${format.number(line.quantity)} × ${euro(line.unitPriceCents)}`,
            ]}
            trailing={<Text variant="row">{euro(line.totalCents)}</Text>}
          />
        ))}
      </Card>
      <Card>
        <Totals {...invoice} />
      </Card>
      <PdfButton invoice={invoice} label="sharePdf" />
      {isOpen && (
        <Button
          variant="danger"
          icon="slash"
          label={t("invoices.void.action")}
          onPress={() => askToSettle(invoice, "void")}
        />
      )}
    </Screen>
  );
}
