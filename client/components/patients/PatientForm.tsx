import { zodResolver } from "@hookform/resolvers/zod";
import { useDeferredValue, useMemo } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/Button";
import { FormDateField, FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { joinFacts } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useLocalDate } from "@/hooks/useLocalDate";
import { addPatient, changePatient, usePatients } from "@/hooks/usePatients";
import { useSubmit } from "@/hooks/useSubmit";
import { confirm } from "@/lib/overlays";
import { patientFields, type Patient, type PatientFields } from "@shared/api/patients";
import { ageOn, isPlausibleBirthDate, parseBirthDate } from "@shared/patients/birthDate";
import { DuplicateFinder } from "@shared/patients/duplicates";

import { identityOf, statusOf } from "./patientFacts";

const fieldNames = patientFields.keyof().options;
type Values = Record<keyof PatientFields, string>;

const schemaFor = (today: string) =>
  patientFields.extend({
    birthDate: z
      .string()
      .transform((typed): string | null | undefined => typed.trim() || null)
      .pipe(patientFields.shape.birthDate)
      .refine((date) => !date || isPlausibleBirthDate(date, today), {
        error: ({ input }) => (String(input) > today ? "futureDate" : "date"),
      }),
  });

function useLikelyDuplicate(control: Control<Values, unknown, PatientFields>, ownId: string | undefined) {
  const patients = usePatients().data;
  const finder = useMemo(
    () => new DuplicateFinder(patients?.filter(({ id }) => id !== ownId)),
    [patients, ownId],
  );
  const [name, birthDate, phone, email] = useDeferredValue(
    useWatch({ control, name: ["name", "birthDate", "phone", "email"] }),
  );
  const isDate = /^\d{4}-\d\d-\d\d$/.test(birthDate);
  const twin = name.trim()
    ? finder.find({ name, birthDate: isDate ? birthDate : null, phone, email })?.known
    : undefined;
  return { finder, twin, birthDate: isDate ? birthDate : null };
}

interface PatientFormProps {
  patient?: Patient;
  /** Called with the saved patient, or with the one that turned out to be there already. */
  onDone: (patientId: string) => void;
}

export function PatientForm({ patient, onDone }: PatientFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useLocalDate();
  const form = useForm<Values, unknown, PatientFields>({
    resolver: zodResolver(schemaFor(today) as z.ZodType<PatientFields, Values>),
    defaultValues: Object.fromEntries(fieldNames.map((field) => [field, patient?.[field] ?? ""])),
  });
  const { control, formState } = form;
  const { isDirty, dirtyFields } = formState;
  const allowLeave = useLeaveGuard(isDirty);
  const { finder, twin, birthDate } = useLikelyDuplicate(control, patient?.id);
  const describe = (other: Patient) =>
    joinFacts([other.name, identityOf(other, format), statusOf(other).label]);
  const isIdentityEdited = dirtyFields.name || dirtyFields.birthDate;

  function leaveTo(patientId: string) {
    allowLeave();
    onDone(patientId);
  }

  const { submit, isSubmitting, problem } = useSubmit(form, async (fields) => {
    const known = isIdentityEdited && finder.find(fields)?.known;
    const question = { title: t("patients.duplicate.title"), confirmLabel: t("patients.duplicate.save") };
    if (
      known &&
      !(await confirm({
        ...question,
        message: t("patients.duplicate.message", { patient: describe(known) }),
      }))
    )
      return;
    if (!patient) return leaveTo(await addPatient(fields));
    // Only what was edited is sent, so that a change made on another device to another field stays.
    const edited = fieldNames.filter((field) => dirtyFields[field]);
    if (edited.length > 0)
      await changePatient(patient, Object.fromEntries(edited.map((field) => [field, fields[field]])));
    leaveTo(patient.id);
  });

  const line = { control, autoComplete: "off", autoCorrect: false, onSubmitEditing: submit } as const;
  const bornHint =
    birthDate && isPlausibleBirthDate(birthDate, today)
      ? joinFacts([format.date(birthDate, "long"), t("patients.age", { count: ageOn(birthDate, today) })])
      : undefined;
  return (
    <Screen
      title={t(patient ? "patients.edit" : "patients.add")}
      width="form"
      footer={
        <>
          {problem && <Notice tone="error" message={problem} />}
          <Button label={t("common.save")} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormField
        {...line}
        name="name"
        label={t("patients.fields.name")}
        autoCapitalize="words"
        autoFocus={!patient}
      />
      <FormDateField
        {...line}
        name="birthDate"
        label={t("patients.fields.birthDate")}
        hint={bornHint}
        parse={(typed) => parseBirthDate(typed, today)}
      />
      {twin && isIdentityEdited && !isSubmitting && !formState.isSubmitSuccessful && (
        <Notice icon="users" message={t("patients.duplicate.message", { patient: describe(twin) })}>
          {!patient && (
            <Button
              compact
              variant="secondary"
              label={t("patients.duplicate.open")}
              onPress={() => leaveTo(twin.id)}
            />
          )}
        </Notice>
      )}
      <FormField {...line} name="phone" label={t("patients.fields.phone")} optional inputMode="tel" />
      <FormField
        {...line}
        name="email"
        label={t("patients.fields.email")}
        optional
        inputMode="email"
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="diagnosisNote"
        label={t("patients.fields.diagnosisNote")}
        hint={t("patients.privateNote")}
        optional
        multiline
      />
      <FormField {...line} name="insuranceNote" label={t("patients.fields.insuranceNote")} optional />
      <FormField
        control={control}
        name="address"
        label={t("patients.fields.address")}
        hint={t("patients.addressHint")}
        optional
        multiline
        autoComplete="off"
      />
    </Screen>
  );
}
