import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormDateField, FormField } from "@/components/FormField";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { PatientField } from "@/components/patients/PatientField";
import { Screen } from "@/components/Screen";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { space } from "@/constants/theme";
import { useFollowRecord } from "@/hooks/useFollowRecord";
import { useFormat } from "@/hooks/useFormat";
import { changeInvoice, createInvoice, issueInvoice } from "@/hooks/useInvoices";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { patientsQuery } from "@/hooks/usePatients";
import { useSubmit } from "@/hooks/useSubmit";
import { ApiError } from "@/lib/apiError";
import { newId } from "@/lib/ids";
import { toast } from "@/lib/overlays";
import type { Invoice } from "@shared/api/invoices";
import { totalsOf } from "@shared/invoices/money";

import { askToDelete } from "./invoiceActions";
import { amountsOf, invoiceForm, typedLine, type InvoiceControl, type ParsedInvoice } from "./invoiceForm";
import { IssueSheet } from "./IssueSheet";
import { LineList } from "./LineList";
import { Totals } from "./Totals";

function LiveTotals({ control }: { control: InvoiceControl }) {
  const [lines, typedRate] = useWatch({ control, name: ["lines", "taxRate"] });
  const taxRate = invoiceForm.shape.taxRate.safeParse(typedRate).data ?? 0;
  return <Totals taxRate={taxRate} {...totalsOf(lines.map(amountsOf), taxRate)} />;
}

interface DraftEditorProps {
  draft?: Invoice;
  /** Where a new one begins. */
  preset?: { patientId?: string; taxRate: number };
  onIssued?: (id: string) => void;
}

export function DraftEditor({ draft, preset, onIssued }: DraftEditorProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [id] = useState(() => draft?.id ?? newId());
  const isStored = useRef(Boolean(draft));
  const [toIssue, setToIssue] = useState<ParsedInvoice>();
  const defaultValues = {
    patientId: (draft ?? preset)?.patientId ?? "",
    taxRate: format.number((draft ?? preset)?.taxRate ?? 0),
    dueDate: draft?.dueDate ?? "",
    lines: draft?.lines.map((line) => typedLine(line, format)) ?? [],
  };
  const form = useForm({ resolver: zodResolver(invoiceForm), defaultValues });
  useFollowRecord(form, draft && defaultValues);
  const { control } = form;
  const allowLeave = useLeaveGuard(form.formState.isDirty);

  function leave() {
    allowLeave();
    navigation.goBack();
  }

  async function store(values: ParsedInvoice) {
    const patientName = patientsQuery.peek()?.find((patient) => patient.id === values.patientId)?.name ?? "";
    await (isStored.current ? changeInvoice : createInvoice)({ id, patientName }, values);
    isStored.current = true;
    return { id, patientName };
  }

  const { submit, submitWith, isSubmitting, problem } = useSubmit(form, async (values) => {
    await store(values);
    toast.success(t("common.saved"));
    leave();
  });

  async function review(values: ParsedInvoice) {
    if (values.lines.length === 0) throw new ApiError("invoice_empty");
    setToIssue(values);
  }

  async function issue(values: ParsedInvoice) {
    const { result } = await issueInvoice(await store(values), format.language);
    if (!result) return leave();
    toast.success(t("invoices.issue.done"));
    onIssued?.(id);
  }

  function choosePatient(patientId: string) {
    if (patientId === form.getValues("patientId")) return;
    // Another patient's appointments cannot stay.
    const lines = form.getValues("lines").filter((line) => !line.appointmentId);
    form.setValue("lines", lines, { shouldDirty: true });
    form.setValue("patientId", patientId, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      width="form"
      title={t(draft ? "invoices.draft" : "invoices.new")}
      actions={
        draft && (
          <IconButton
            icon="trash-2"
            label={t("invoices.delete.action")}
            onPress={async () => (await askToDelete(draft)) && leave()}
          />
        )
      }
      footer={
        <>
          {problem && <Notice tone="error" message={problem} />}
          <View style={styles.line}>
            <Button
              variant="secondary"
              label={t("invoices.saveDraft")}
              loading={isSubmitting}
              onPress={submit}
              style={styles.button}
            />
            <Button
              label={t("invoices.issue.action")}
              onPress={() => submitWith(review)}
              style={styles.button}
            />
          </View>
        </>
      }
    >
      <SyncStatus recordId={draft?.id} />
      <Controller
        control={control}
        name="patientId"
        render={({ field, fieldState }) => (
          <PatientField
            withArchived
            value={field.value}
            onChange={choosePatient}
            error={fieldState.error?.message}
          />
        )}
      />
      <LineList control={control} />
      <Card>
        <LiveTotals control={control} />
      </Card>
      <View style={styles.line}>
        <FormField
          control={control}
          name="taxRate"
          label={t("invoices.taxRate")}
          inputMode="decimal"
          suffix="%"
          style={styles.field}
        />
        <FormDateField
          control={control}
          name="dueDate"
          label={t("invoices.dueDate")}
          hint={t("invoices.dueDateHint")}
          optional
          style={styles.field}
        />
      </View>
      {toIssue && (
        <IssueSheet draft={toIssue} onIssue={() => issue(toIssue)} onClose={() => setToIssue(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  button: { flexGrow: 1 },
  field: { flexGrow: 1, flexBasis: 150 },
});
