import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { PatientField } from "@/components/patients/PatientField";
import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Stepper } from "@/components/Stepper";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Text } from "@/components/Text";
import { bookAppointment, changeAppointment } from "@/hooks/useAppointments";
import { useFollowRecord } from "@/hooks/useFollowRecord";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { patientsQuery } from "@/hooks/usePatients";
import { useSubmit } from "@/hooks/useSubmit";
import { toast } from "@/lib/overlays";
import { createUserStore } from "@/lib/userStore";
import { appointmentFields, type Appointment } from "@shared/api/appointments";
import { id } from "@shared/api/fields";
import { durationMinutes, isOpen } from "@shared/appointments/rules";
import { instantAt, wallTimeAt } from "@shared/dates";

import { confirmStep, stepsOf, type Step } from "./appointmentActions";
import { StartFields, startFields } from "./StartFields";
import { StatusTag } from "./StatusTag";

const appointmentForm = appointmentFields.omit({ start: true }).extend({ ...startFields, patientId: id });
type Values = ReturnType<typeof appointmentForm.parse>;

const useLastBooking = createUserStore("lastBooking", {
  durationMin: durationMinutes.usual as number,
  type: "",
});

interface AppointmentFormProps {
  appointment?: Appointment;
  /** Where a new one begins. */
  preset?: { patientId?: string; start?: string };
}

export function AppointmentForm({ appointment, preset }: AppointmentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format, today, timeZone } = usePracticeCalendar();
  const start = appointment?.start ?? preset?.start ?? "";
  const { durationMin, type } = appointment ?? useLastBooking.getState();
  const defaultValues = {
    patientId: appointment?.patientId ?? preset?.patientId ?? "",
    ...(Date.parse(start) ? wallTimeAt(start, timeZone) : { date: today, time: "" }),
    durationMin,
    type,
    location: appointment?.location ?? "",
    note: appointment?.note ?? "",
  };
  const form = useForm({ resolver: zodResolver(appointmentForm), defaultValues });
  useFollowRecord(form, appointment && defaultValues);
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const allowLeave = useLeaveGuard(isDirty);

  async function save({ patientId, date, time, ...fields }: Values, status?: Step) {
    const slot = { start: instantAt(date, time, timeZone) };
    // Only what was changed here, so that another device's change to the rest stays.
    const changed = Object.entries(fields).filter(([name]) => name in dirtyFields);
    const change = {
      ...Object.fromEntries(changed),
      ...((dirtyFields.date || dirtyFields.time) && slot),
      status,
    };
    const name = patientsQuery.peek()?.find((patient) => patient.id === patientId)?.name;
    const verdict = await (appointment
      ? changeAppointment(appointment, change)
      : bookAppointment({ patientId, ...slot, ...fields }, name));
    if (!appointment) useLastBooking.setState({ durationMin: fields.durationMin, type: fields.type });
    if (verdict.status === "sent") toast.success(t(status ? `calendar.status.${status}` : "common.saved"));
    allowLeave();
    navigation.goBack();
  }

  const { submit, submitWith, isSubmitting, problem } = useSubmit(form, save, { slot_overlaps: "time" });

  async function saveWithStep(step: Step) {
    if (await confirmStep(step)) submitWith((values) => save(values, step));
  }

  return (
    <Screen
      width="form"
      title={appointment?.patientName ?? t("calendar.new")}
      actions={appointment && <StatusTag status={appointment.status} />}
      footer={
        <>
          {problem && <Notice tone="error" message={problem} />}
          <Button label={t("common.save")} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Stack gap="lg">
        <SyncStatus recordId={appointment?.id} />
        {!appointment && (
          <Controller
            control={control}
            name="patientId"
            render={({ field, fieldState }) => (
              <PatientField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
            )}
          />
        )}
        {appointment?.requestNote ? (
          <Field label={t("calendar.requestNote")}>
            <Text>{appointment.requestNote}</Text>
          </Field>
        ) : null}
        {appointment && !isOpen(appointment.status) ? (
          <Field label={t("calendar.time")}>
            <Text>{`${format.dateTime(start, timeZone, "weekdayYear")} · ${t("calendar.minutes", { count: durationMin })}`}</Text>
          </Field>
        ) : (
          <>
            <StartFields control={control} />
            <Controller
              control={control}
              name="durationMin"
              render={({ field: { value = durationMin, onChange } }) => (
                <Field label={t("calendar.duration")}>
                  <Stack row>
                    <Stepper
                      label={t("calendar.duration")}
                      text={t("calendar.minutes", { count: value })}
                      {...{ value, onChange }}
                      min={durationMinutes.min}
                      max={durationMinutes.max}
                      step={5}
                    />
                  </Stack>
                </Field>
              )}
            />
          </>
        )}
        <FormField
          control={control}
          name="type"
          label={t("calendar.type")}
          hint={t("calendar.typeHint")}
          optional
        />
        <FormField control={control} name="location" label={t("calendar.location")} optional />
        <FormField
          control={control}
          name="note"
          label={t("calendar.note")}
          hint={t("calendar.noteHint")}
          optional
          multiline
        />
        {appointment && (
          <Stack gap="sm">
            {stepsOf(appointment, saveWithStep).map(({ label, icon, onPress, danger }) => (
              <Button
                key={label}
                compact
                {...{ label, icon, onPress }}
                variant={danger ? "danger" : "secondary"}
              />
            ))}
          </Stack>
        )}
      </Stack>
    </Screen>
  );
}
