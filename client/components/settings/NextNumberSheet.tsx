import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField } from "@/components/FormField";
import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import { Text } from "@/components/Text";
import { usePractice } from "@/hooks/useAccount";
import { setNextInvoiceNumber } from "@/hooks/useInvoices";
import { nextNumberInput } from "@shared/api/invoices";
import { invoiceNumber } from "@shared/invoices/rules";

import { FormSheet } from "./FormSheet";

const typedNumber = z
  .string()
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(nextNumberInput.shape.nextInvoiceNumber);
const numberForm = z.object({ next: typedNumber });

/** The whole number of the next invoice, or of the one with this place in the sequence. */
export function useNextNumber(sequence?: number) {
  const practice = usePractice().data;
  const year = Number(usePracticeCalendar().today.slice(0, 4));
  return practice && invoiceNumber(practice.invoicePrefix, year, sequence ?? practice.nextInvoiceNumber);
}

export function NextNumberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const next = String(usePractice().data?.nextInvoiceNumber ?? "");
  const form = useForm({ resolver: zodResolver(numberForm), defaultValues: { next } });
  const { control } = form;
  const number = useNextNumber(typedNumber.safeParse(useWatch({ control, name: "next" })).data);
  return (
    <FormSheet
      title={t("settings.number.title")}
      form={form}
      send={(values) => setNextInvoiceNumber(values.next)}
      fieldOfError={{ number_used: "next" }}
      onClose={onClose}
    >
      <Text color="secondary">{t("settings.number.intro")}</Text>
      <FormField
        control={control}
        name="next"
        label={t("settings.number.field")}
        hint={number && t("settings.number.hint", { number })}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
