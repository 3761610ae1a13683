import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import { Field } from "@/components/Field";
import { MediaPicker } from "@/components/media/MediaPicker";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { Stepper } from "@/components/Stepper";
import { Text } from "@/components/Text";
import { Toggle } from "@/components/Toggle";
import { useLanguage } from "@/hooks/useLanguage";
import type { Exercise, ExerciseFields } from "@shared/api/exercises";
import { demoOwnerOf } from "@shared/exercises/demoPaths";
import { facetOptions, toggled, type Facet } from "@shared/exercises/filters";
import { planLimits } from "@shared/plans/vocabulary";

import type { ExerciseFormValues } from "./ExerciseFormSheet";
import { RecordVideoButton } from "./RecordVideoButton";

interface Bound {
  control: Control<ExerciseFormValues, unknown, ExerciseFields>;
}

export function FacetField({ control, facet }: Bound & { facet: Facet }) {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { field, fieldState } = useController({ control, name: facet });
  const { value, onChange } = field;
  const label = t(`exercises.facet.${facet}`);
  const isRequired = facet === "bodyRegion";
  const chosen: readonly string[] = Array.isArray(value) ? value : value ? [value] : [];
  const choose = (option: string) =>
    onChange(
      Array.isArray(value) ? toggled(chosen, option) : option === value && !isRequired ? null : option,
    );

  return (
    <Field label={label} optional={!isRequired} error={fieldState.error?.message}>
      <ChipRow wrap label={label}>
        {Object.entries(facetOptions[facet]).map(
          ([option, name]) =>
            option !== "none" && (
              <Chip
                key={option}
                label={name[lang]}
                selected={chosen.includes(option)}
                onPress={() => choose(option)}
              />
            ),
        )}
      </ChipRow>
    </Field>
  );
}

export function ExerciseMediaField({ control, source }: Bound & { source: Exercise | undefined }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "mediaPath" }).field;
  return (
    <MediaPicker
      optional
      kind="any"
      label={t("exercises.form.media")}
      hint={t(value && demoOwnerOf(value) ? "exercises.form.keepsDemo" : "exercises.form.mediaHint")}
      value={value}
      mediaType={source?.mediaType}
      onChange={(path) => onChange(path)}
    >
      <RecordVideoButton onRecorded={onChange} />
    </MediaPicker>
  );
}

export function OneSidedField({ control }: Bound) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "oneSided" }).field;
  return <Toggle label={t("exercises.form.oneSided")} value={value} onChange={onChange} />;
}

const firstAmounts = { reps: 10, holdSeconds: 30 };

export function DoseFields({ control }: Bound) {
  const { t } = useTranslation();
  const { value: dose, onChange } = useController({ control, name: "defaultDose" }).field;
  const amount = dose.holdSeconds ? "holdSeconds" : "reps";
  const most = { ...planLimits, perWeek: 7 };
  return (
    <Field label={t("exercises.form.dose")}>
      <SegmentedControl
        label={t("exercises.form.dose")}
        value={amount}
        options={(["reps", "holdSeconds"] as const).map((value) => ({
          value,
          label: t(`exercises.form.${value}`),
        }))}
        onChange={(next) =>
          next !== amount && onChange({ ...dose, [amount]: undefined, [next]: firstAmounts[next] })
        }
      />
      {(["sets", amount, "perWeek"] as const).map((part) => (
        <Stack key={part} row>
          <Stack grow>
            <Text variant="row">{t(`exercises.form.${part}`)}</Text>
          </Stack>
          <Stepper
            label={t(`exercises.form.${part}`)}
            value={dose[part] ?? 1}
            min={1}
            max={most[part]}
            step={part === "holdSeconds" ? 5 : 1}
            onChange={(count) => onChange({ ...dose, [part]: count })}
          />
        </Stack>
      ))}
    </Field>
  );
}
