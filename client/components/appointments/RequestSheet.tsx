import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { bookAppointment } from "@/hooks/useAppointments";
import { useSubmit } from "@/hooks/useSubmit";
import { ApiError } from "@/lib/apiError";
import { toast } from "@/lib/overlays";
import { appointmentFields } from "@shared/api/appointments";
import { addDays, instantAt } from "@shared/dates";

import { StartFields, startFields } from "./StartFields";

const requestForm = appointmentFields.pick({ note: true }).extend(startFields);

async function request(start: string, requestNote?: string | null) {
  if (Date.parse(start) <= Date.now()) throw new ApiError("appointment_past");
  return bookAppointment({ start, requestNote });
}

export function RequestSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { today, timeZone } = usePracticeCalendar();
  const form = useForm({
    resolver: zodResolver(requestForm),
    defaultValues: { date: addDays(today, 1), time: "", note: "" },
  });
  const { submit, isSubmitting, problem } = useSubmit(
    form,
    async ({ date, time, note }) => {
      const { status } = await request(instantAt(date, time, timeZone), note);
      if (status === "sent") toast.success(t("calendar.request.sent"));
      onClose();
    },
    { appointment_past: "time" },
  );
  return (
    <Sheet
      title={t("calendar.request.title")}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("calendar.request.send")} loading={isSubmitting} onPress={submit} />}
    >
      <Text color="secondary">{t("calendar.request.intro")}</Text>
      <StartFields control={form.control} min={today} />
      <FormField control={form.control} name="note" label={t("calendar.note")} optional multiline />
      {problem && <Notice tone="error" message={problem} />}
    </Sheet>
  );
}
