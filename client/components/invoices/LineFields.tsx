import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { FormDateField, FormField } from "@/components/FormField";
import { IconButton } from "@/components/IconButton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { euroText, lineTotalOf } from "@shared/invoices/money";

import { amountsOf, type InvoiceControl } from "./invoiceForm";

interface LineFieldsProps {
  control: InvoiceControl;
  index: number;
  onRemove: () => void;
}

export function LineFields({ control, index, onRemove }: LineFieldsProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const line = `lines.${index}` as const;
  const total = lineTotalOf(amountsOf(useWatch({ control, name: line })));
  const title = t("invoices.line", { number: index + 1 });
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Stack row gap="sm">
        <Text variant="caps" color="secondary" style={styles.title}>
          {title}
        </Text>
        <Text variant="cardTitle">{euroText(total, language)}</Text>
        <IconButton
          icon="trash-2"
          color="secondary"
          label={t("invoices.removeLine", { number: index + 1 })}
          onPress={onRemove}
          style={styles.bin}
        />
      </Stack>
      <FormField control={control} name={`${line}.description`} label={t("invoices.description")} />
      <View style={styles.fields}>
        <FormField
          control={control}
          name={`${line}.quantity`}
          label={t("invoices.quantity")}
          inputMode="decimal"
          selectTextOnFocus
          style={styles.narrow}
        />
        <FormField
          control={control}
          name={`${line}.unitPriceCents`}
          label={t("invoices.unitPrice")}
          inputMode="decimal"
          suffix="€"
          style={styles.middle}
        />
        <FormDateField
          control={control}
          name={`${line}.serviceDate`}
          label={t("invoices.serviceDate")}
          style={styles.broad}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.sm },
  title: { flex: 1 },
  bin: { marginRight: -space.md },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  narrow: { flexGrow: 1, flexBasis: 68 },
  middle: { flexGrow: 1, flexBasis: 104 },
  broad: { flexGrow: 1, flexBasis: 120 },
});
