import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { ExerciseSheet } from "@/components/exercises/ExerciseSheet";
import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import type { Exercise } from "@shared/api/exercises";
import type { Dose } from "@shared/api/plans";
import type { PlanRow } from "@shared/plans/content";
import { planLimits } from "@shared/plans/vocabulary";

import { FrequencyFields, SideField } from "./DoseFields";
import { DoseStepper } from "./DoseStepper";

const bandColours = ["yellow", "red", "green", "blue", "black"] as const;

interface DoseSheetProps {
  row: PlanRow;
  exercise: Exercise | undefined;
  onChange: (dose: Partial<Dose>) => void;
  onClose: () => void;
}

/** The whole dose of one row. Every change applies at once. */
export function DoseSheet({ row, exercise, onChange, onClose }: DoseSheetProps) {
  const { t } = useTranslation();
  const [showsExercise, setShowsExercise] = useState(false);
  const usual = exercise?.defaultDose;

  function count(by: "reps" | "hold") {
    if (by === "reps") onChange({ reps: row.reps ?? usual?.reps ?? 10, holdSeconds: null });
    else onChange({ reps: null, holdSeconds: row.holdSeconds ?? usual?.holdSeconds ?? 30 });
  }

  function rest(text: string) {
    const digits = text.replace(/\D/g, "");
    onChange({ restSeconds: digits ? Math.min(planLimits.restSeconds, Number(digits)) : null });
  }

  const textField = (field: "load" | "tempo") => (
    <TextField
      label={t(`plans.dose.${field}`)}
      placeholder={t(`plans.dose.${field}Example`)}
      maxLength={planLimits.shortTextLength}
      value={row[field] ?? ""}
      onChangeText={(text) => onChange({ [field]: text })}
      style={styles.half}
    />
  );

  const footer = (
    <Stack row gap="sm">
      <Button
        variant="secondary"
        icon="play"
        label={t("plans.dose.demo")}
        onPress={() => setShowsExercise(true)}
      />
      <Button label={t("common.done")} onPress={onClose} style={styles.grow} />
    </Stack>
  );

  return (
    <Sheet title={exercise?.title ?? t("plans.unknownExercise")} onClose={onClose} footer={footer}>
      <Stack gap="sm">
        <SegmentedControl
          label={t("plans.dose.countBy")}
          options={(["reps", "hold"] as const).map((value) => ({
            value,
            label: t(`plans.dose.by.${value}`),
          }))}
          value={row.holdSeconds ? "hold" : "reps"}
          onChange={count}
        />
        <View style={styles.steppers}>
          <DoseStepper field="sets" value={row.sets} onChange={onChange} />
          <DoseStepper
            field={row.holdSeconds ? "holdSeconds" : "reps"}
            value={row.holdSeconds ?? row.reps ?? 1}
            onChange={onChange}
          />
          <DoseStepper field="timesPerDay" value={row.timesPerDay} onChange={onChange} />
        </View>
      </Stack>
      <SideField dose={row} onChange={onChange} />
      <Stack row wrap>
        {textField("load")}
        <TextField
          label={t("plans.dose.rest")}
          inputMode="numeric"
          suffix="s"
          value={String(row.restSeconds ?? "")}
          onChangeText={rest}
          style={styles.half}
        />
      </Stack>
      {exercise?.equipment.includes("band") && (
        <Field label={t("plans.dose.band")} hideLabel>
          <ChipRow label={t("plans.dose.band")}>
            {bandColours.map((colour) => {
              const load = t(`plans.band.${colour}`);
              const selected = row.load === load;
              return (
                <Chip
                  key={colour}
                  label={load}
                  selected={selected}
                  onPress={() => onChange({ load: selected ? null : load })}
                />
              );
            })}
          </ChipRow>
        </Field>
      )}
      <FrequencyFields dose={row} onChange={onChange} />
      <Stack row>{textField("tempo")}</Stack>
      <TextField
        label={t("plans.dose.note")}
        multiline
        maxLength={planLimits.noteLength}
        value={row.note ?? ""}
        onChangeText={(note) => onChange({ note })}
      />
      {showsExercise && <ExerciseSheet exerciseId={row.exerciseId} onClose={() => setShowsExercise(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  half: { flexGrow: 1, flexBasis: 140 },
  grow: { flex: 1 },
});
