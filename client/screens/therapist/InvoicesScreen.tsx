import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { InvoiceCard } from "@/components/invoices/InvoiceCard";
import { useInvoicePages, useOutstandingText } from "@/components/invoices/useInvoicePages";
import { List } from "@/components/List";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import type { ScreenProps } from "@/navigation/types";
import { invoiceStatuses, type InvoiceStatus } from "@shared/invoices/rules";

function Invoices({ status }: { status?: InvoiceStatus }) {
  const { t } = useTranslation();
  const { query, showMore } = useInvoicePages({ status });
  const emptyTitle = status ? "invoices.noneHere" : "invoices.none";
  return (
    <QueryState query={query}>
      {(invoices) => (
        <List
          data={invoices}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <InvoiceCard invoice={item} list="practice" />}
          onRefresh={query.refetch}
          onEndReached={showMore}
          ListEmptyComponent={
            <EmptyState
              icon="file-text"
              title={t(query.isUnknown ? "invoices.notLoaded" : emptyTitle)}
              message={t("invoices.noneHint")}
            />
          }
        />
      )}
    </QueryState>
  );
}

export default function InvoicesScreen({ navigation }: ScreenProps<"Invoices">) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InvoiceStatus>();
  return (
    <Screen
      title={t("common.nav.Invoices")}
      facts={useOutstandingText()}
      scroll={false}
      add={{ label: t("invoices.new"), onPress: () => navigation.navigate("InvoiceEditor") }}
      toolbar={
        <ChipRow label={t("invoices.filter")}>
          {[undefined, ...invoiceStatuses].map((value) => (
            <Chip
              key={value ?? "all"}
              label={t(value ? `invoices.status.${value}` : "common.all")}
              selected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipRow>
      }
    >
      <Invoices key={status} status={status} />
    </Screen>
  );
}
