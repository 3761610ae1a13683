import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryState } from "@/components/QueryState";
import { Stack } from "@/components/Stack";

import { InvoiceCard } from "./InvoiceCard";
import { useInvoicePages } from "./useInvoicePages";

export function InvoicesTab({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, showMore } = useInvoicePages({ patientId });
  const write = {
    label: t("invoices.new"),
    onPress: () => navigation.navigate("InvoiceEditor", { patientId }),
  };
  // While another patient's list loads, the query still holds the last one's.
  const isOthers = query.data?.some((invoice) => invoice.patientId !== patientId);
  return (
    <QueryState query={isOthers ? { data: undefined } : query}>
      {(invoices) =>
        invoices.length === 0 ? (
          <EmptyState
            icon="file-text"
            title={t(query.isUnknown ? "invoices.notLoaded" : "invoices.none")}
            action={write}
          />
        ) : (
          <Stack>
            <Button variant="dashed" icon="plus" {...write} />
            {invoices.map((invoice) => (
              <InvoiceCard key={invoice.id} invoice={invoice} list="tab" />
            ))}
            {showMore && <Button compact variant="plain" label={t("common.showMore")} onPress={showMore} />}
          </Stack>
        )
      }
    </QueryState>
  );
}
