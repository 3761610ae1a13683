import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { saveExercise, usePatientsUsing } from "@/hooks/useLibrary";
import { useSubmit } from "@/hooks/useSubmit";
import { toast } from "@/lib/overlays";
import { exerciseFields, type Exercise } from "@shared/api/exercises";
import { exerciseDefaults } from "@shared/exercises/custom";
import { exerciseLimits, type BodyRegion } from "@shared/exercises/vocabulary";

import { DoseFields, ExerciseMediaField, FacetField, OneSidedField } from "./ExerciseFormFields";

export interface FormStart {
  edited?: Exercise;
  copyOf?: Exercise;
  title?: string;
  bodyRegion?: BodyRegion;
}

const formSchema = exerciseFields.extend({
  aliases: z
    .string()
    .transform((text) => text.split(/[,;\n]/).filter((name) => name.trim() !== ""))
    .refine((names) => exerciseFields.shape.aliases.safeParse(names).success, "tooLong")
    .pipe(exerciseFields.shape.aliases),
});
export type ExerciseFormValues = z.input<typeof formSchema>;

interface ExerciseFormSheetProps {
  start: FormStart;
  onSaved: (id: string) => void;
  onClose: () => void;
}

function UsageNotice({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const count = usePatientsUsing(exerciseId);
  if (count === 0) return null;
  return (
    <Notice
      icon="users"
      message={count ? t("exercises.form.inUse", { count }) : t("exercises.form.maybeInUse")}
    />
  );
}

export function ExerciseFormSheet({ start, onSaved, onClose }: ExerciseFormSheetProps) {
  const { t } = useTranslation();
  const { edited, copyOf, bodyRegion } = start;
  const source = edited ?? copyOf;
  const title = copyOf ? t("exercises.copyTitle", { title: copyOf.title }) : (edited ?? start).title;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...exerciseDefaults,
      bodyRegion,
      ...source,
      title: (title ?? "").slice(0, exerciseLimits.titleLength),
      aliases: source?.aliases.join(", ") ?? "",
    },
  });
  const { control, formState } = form;
  const [showsAll, setShowsAll] = useState(false);
  const { submit, isSubmitting, problem } = useSubmit(form, async (fields) => {
    const id = await saveExercise(fields, edited?.id);
    toast.success(t("exercises.form.saved"));
    onSaved(id);
  });
  const footer = (
    <>
      {problem ? <Notice tone="error" message={problem} /> : null}
      <Button label={t("common.save")} loading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Sheet
      title={t(edited ? "exercises.form.edit" : "exercises.create")}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      {edited && <UsageNotice exerciseId={edited.id} />}
      <FormField control={control} name="title" label={t("exercises.form.title")} onSubmitEditing={submit} />
      <FacetField control={control} facet="bodyRegion" />
      <FormField
        multiline
        optional
        control={control}
        name="instructions"
        label={t("exercises.form.instructions")}
        hint={t("exercises.form.instructionsHint")}
        inputStyle={{ minHeight: 144 }}
      />
      <FormField multiline optional control={control} name="cue" label={t("exercises.form.cue")} />
      <ExerciseMediaField control={control} source={source} />
      <FacetField control={control} facet="equipment" />
      {showsAll || formState.errors.aliases ? (
        <>
          <FacetField control={control} facet="kind" />
          <FacetField control={control} facet="position" />
          <FacetField control={control} facet="level" />
          <OneSidedField control={control} />
          <DoseFields control={control} />
          <FormField
            optional
            control={control}
            name="aliases"
            label={t("exercises.form.aliases")}
            hint={t("exercises.form.aliasesHint")}
          />
        </>
      ) : (
        <Button
          compact
          variant="plain"
          icon="chevron-down"
          label={t("exercises.form.more")}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Sheet>
  );
}
