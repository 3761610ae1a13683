import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { usePractice } from "@/hooks/useAccount";
import { changePatient, usePatient } from "@/hooks/usePatients";
import { useSubmit } from "@/hooks/useSubmit";
import { patientFields } from "@shared/api/patients";
import { totalsOf } from "@shared/invoices/money";

import type { ParsedInvoice } from "./invoiceForm";
import { Totals } from "./Totals";

const addressForm = patientFields.pick({ address: true });

interface IssueSheetProps {
  draft: ParsedInvoice;
  onIssue: () => Promise<unknown>;
  onClose: () => void;
}

/** The last look before an invoice is frozen. It asks for a missing address, but does not insist. */
export function IssueSheet({ draft, onIssue, onClose }: IssueSheetProps) {
  const { t } = useTranslation();
  const patient = usePatient(draft.patientId).data;
  const practice = usePractice().data;
  const [lacksAddress] = useState(!patient?.address);
  const form = useForm({ resolver: zodResolver(addressForm), defaultValues: { address: "" } });
  const { submit, isSubmitting, problem } = useSubmit(form, async ({ address }) => {
    if (patient && address) await changePatient(patient, { address });
    await onIssue();
  });
  return (
    <Sheet
      title={t("invoices.issue.title")}
      onClose={onClose}
      footer={<Button label={t("invoices.issue.confirm")} loading={isSubmitting} onPress={submit} />}
    >
      <Text color="secondary">{t("invoices.issue.message", { name: patient?.name })}</Text>
      <Totals taxRate={draft.taxRate} {...totalsOf(draft.lines, draft.taxRate)} />
      {lacksAddress && (
        <FormField
          control={form.control}
          name="address"
          label={t("invoices.issue.address")}
          hint={t("invoices.issue.addressHint")}
          optional
          multiline
        />
      )}
      {practice?.taxId === "" && <Notice message={t("invoices.issue.noTaxId")} />}
      {draft.taxRate === 0 && practice?.taxExemptionNote === "" && (
        <Notice message={t("invoices.issue.noExemption")} />
      )}
      {problem && <Notice tone="error" message={problem} />}
    </Sheet>
  );
}
