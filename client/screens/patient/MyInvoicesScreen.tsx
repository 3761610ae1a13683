import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { InvoiceCard } from "@/components/invoices/InvoiceCard";
import { useInvoicePages, useOutstandingText } from "@/components/invoices/useInvoicePages";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { useMarkRead } from "@/hooks/useNotifications";

export default function MyInvoicesScreen() {
  const { t } = useTranslation();
  const { query, showMore } = useInvoicePages({});
  useMarkRead(["invoice_issued"]);
  return (
    <Screen title={t("common.nav.MyInvoices")} facts={useOutstandingText()} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(invoices) =>
          invoices.length > 0 ? (
            invoices.map((invoice) => <InvoiceCard key={invoice.id} invoice={invoice} list="own" />)
          ) : (
            <EmptyState
              icon="file-text"
              title={t(query.isUnknown ? "invoices.notLoaded" : "invoices.none")}
              message={t("invoices.noneOwnHint")}
            />
          )
        }
      </QueryState>
      {showMore && <Button variant="plain" label={t("common.showMore")} onPress={showMore} />}
    </Screen>
  );
}
