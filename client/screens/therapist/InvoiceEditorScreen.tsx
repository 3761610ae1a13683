import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { DraftEditor } from "@/components/invoices/DraftEditor";
import { IssuedInvoice } from "@/components/invoices/IssuedInvoice";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { usePractice } from "@/hooks/useAccount";
import { useInvoice } from "@/hooks/useInvoices";
import type { ScreenProps } from "@/navigation/types";

function NotLoaded({ query }: Pick<ComponentProps<typeof QueryState>, "query">) {
  const { t } = useTranslation();
  return (
    <Screen title={t("invoices.invoice")} width="form">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function SavedInvoice({ id }: { id: string }) {
  const query = useInvoice(id);
  const invoice = query.data;
  if (!invoice) return <NotLoaded query={query} />;
  return invoice.status === "draft" ? <DraftEditor draft={invoice} /> : <IssuedInvoice invoice={invoice} />;
}

export default function InvoiceEditorScreen({ route: { params }, navigation }: ScreenProps<"InvoiceEditor">) {
  const practice = usePractice();
  if (params?.invoiceId) return <SavedInvoice key={params.invoiceId} id={params.invoiceId} />;
  if (!practice.data) return <NotLoaded query={practice} />;
  return (
    <DraftEditor
      preset={{ patientId: params?.patientId, taxRate: practice.data.defaultTaxRate }}
      onIssued={(invoiceId) => navigation.setParams({ invoiceId })}
    />
  );
}
