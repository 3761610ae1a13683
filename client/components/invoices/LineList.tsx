import { useEffect, useEffectEvent } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import { useUnbilled } from "@/hooks/useInvoices";
import { invoiceLimits } from "@shared/invoices/money";

import { blankLine, lineFor, type InvoiceControl } from "./invoiceForm";
import { LineFields } from "./LineFields";

/** An invoice with no lines yet fills itself from the patient's completed appointments. */
export function LineList({ control }: { control: InvoiceControl }) {
  const { t } = useTranslation();
  const { format, today } = usePracticeCalendar();
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const patientId = useWatch({ control, name: "patientId" });
  const { data: unbilled, isFetching } = useUnbilled(patientId);
  const room = invoiceLimits.lines - fields.length;
  const missing = (unbilled ?? [])
    .filter(({ appointmentId }) => !fields.some((line) => line.appointmentId === appointmentId))
    .slice(0, room);
  const addMissing = () =>
    append(
      missing.map((entry) => lineFor(entry, format, t("invoices.treatment"))),
      { shouldFocus: false },
    );

  const loadedFor = unbilled && !isFetching ? patientId : null;
  const prefill = useEffectEvent(() => {
    if (fields.length === 0 && missing.length > 0) addMissing();
  });
  useEffect(() => {
    if (loadedFor) prefill();
  }, [loadedFor]);

  return (
    <>
      {fields.map(({ id }, index) => (
        <LineFields key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {missing.length > 0 && (
        <Button
          variant="dashed"
          icon="calendar"
          label={t("invoices.addAppointments", { count: missing.length })}
          onPress={addMissing}
        />
      )}
      {room > 0 && (
        <Button
          variant="dashed"
          icon="plus"
          label={t("invoices.addLine")}
          onPress={() => append(blankLine(today))}
        />
      )}
    </>
  );
}
