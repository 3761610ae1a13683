import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { SectionTitle } from "@/components/SectionTitle";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { savePractice } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useSubmit } from "@/hooks/useSubmit";
import { taxRate } from "@shared/api/fields";
import { practiceInput, type Practice } from "@shared/api/practice";

import { verbatimInput } from "./inputKinds";
import { LogoField, type LogoChoice } from "./LogoField";

const readRate = (typed: string) =>
  Number(/^\s*(\d+(?:[.,]\d+)?)\s*%?\s*$/.exec(typed)?.[1]?.replace(",", "."));

const practiceForm = practiceInput.extend({
  defaultTaxRate: z
    .string()
    .transform(readRate)
    .refine((rate) => taxRate.safeParse(rate).success, "taxRate"),
  logo: z.custom<LogoChoice>(),
});

interface PracticeFormProps {
  /** Left out for a practice that is being set up. */
  practice?: Practice;
  submitLabel: string;
  onSaved?: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
}

export function PracticeForm({ practice, submitLabel, onSaved, onDirtyChange }: PracticeFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(practiceForm),
    defaultValues: {
      name: practice?.name ?? "",
      address: practice?.address ?? "",
      taxId: practice?.taxId ?? "",
      // No rate is suggested: a wrong one would end up on every invoice.
      defaultTaxRate: practice ? format.number(practice.defaultTaxRate) : "",
      taxExemptionNote: practice?.taxExemptionNote ?? "",
      invoicePrefix: practice?.invoicePrefix ?? "",
      paymentDetails: practice?.paymentDetails ?? "",
      timeZone: practice?.timeZone,
      logo: practice?.logoPath ?? null,
    },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const isExempt = readRate(useWatch({ control, name: "defaultTaxRate" })) === 0;

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  const { submit, isSubmitting, problem } = useSubmit(form, async ({ logo, ...fields }) => {
    if (typeof logo === "string") await savePractice({ ...fields, logoPath: logo });
    else await savePractice({ ...fields, logoPath: null }, logo);
    form.reset(form.getValues());
    onSaved?.();
  });

  return (
    <Stack gap="lg">
      <FormField control={control} name="name" label={t("auth.practice.name")} autoComplete="organization" />
      <FormField control={control} name="address" label={t("auth.practice.address")} multiline />
      <Controller
        control={control}
        name="logo"
        render={({ field }) => <LogoField value={field.value} onChange={field.onChange} />}
      />
      {practice && (
        <FormField
          control={control}
          name="timeZone"
          label={t("auth.practice.timeZone")}
          hint={t("auth.practice.timeZoneHint")}
          {...verbatimInput}
        />
      )}

      <SectionTitle title={t("auth.practice.invoices")} caps />
      <FormField
        control={control}
        name="defaultTaxRate"
        label={t("auth.practice.taxRate")}
        hint={t("auth.practice.taxRateHint")}
        inputMode="decimal"
        suffix="%"
      />
      {isExempt && (
        <FormField
          control={control}
          name="taxExemptionNote"
          label={t("auth.practice.exemption")}
          hint={t("auth.practice.exemptionHint")}
          optional
        />
      )}
      <FormField
        control={control}
        name="taxId"
        label={t("auth.practice.taxId")}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="invoicePrefix"
        label={t("auth.practice.prefix")}
        hint={t("auth.practice.prefixHint")}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="paymentDetails"
        label={t("auth.practice.payment")}
        hint={t("auth.practice.paymentHint")}
        optional
      />
      <Field label={t("auth.practice.currency")}>
        <Text color="secondary">{t("auth.practice.euro")}</Text>
      </Field>

      {problem && <Notice tone="error" message={problem} />}
      <Button label={submitLabel} loading={isSubmitting} onPress={submit} />
    </Stack>
  );
}
