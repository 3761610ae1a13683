import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { useFormat } from "@/hooks/useFormat";
import type { Dose } from "@shared/api/plans";
import { sides } from "@shared/plans/vocabulary";

const oneToSeven = [1, 2, 3, 4, 5, 6, 7];

interface DoseFieldProps {
  /** A field is missing where several rows disagree. */
  dose: Partial<Dose>;
  onChange: (dose: Partial<Dose>) => void;
}

export function SideField({ dose, onChange, hint }: DoseFieldProps & { hint?: string }) {
  const { t } = useTranslation();
  return (
    <Field label={t("plans.dose.side")} hint={hint}>
      <SegmentedControl
        label={t("plans.dose.side")}
        options={(["none", ...sides] as const).map((value) => ({ value, label: t(`plans.side.${value}`) }))}
        value={dose.side === null ? "none" : dose.side}
        onChange={(side) => onChange({ side: side === "none" ? null : side })}
      />
    </Field>
  );
}

export function FrequencyFields({ dose, onChange }: DoseFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const chosen = dose.weekdays ?? [];

  function toggle(day: number) {
    const weekdays = oneToSeven.filter((other) => chosen.includes(other) !== (other === day));
    onChange(weekdays.length > 0 ? { weekdays, perWeek: weekdays.length } : { weekdays: null });
  }

  return (
    <>
      <Field label={t("plans.dose.perWeek")}>
        <SegmentedControl
          label={t("plans.dose.perWeek")}
          options={oneToSeven.map((value) => ({ value, label: String(value) }))}
          value={dose.perWeek}
          onChange={(perWeek) => onChange({ perWeek, weekdays: null })}
        />
      </Field>
      <Field
        label={t("plans.dose.weekdays")}
        optional
        hint={chosen.length > 0 ? undefined : t("plans.dose.weekdaysHint")}
      >
        <Stack row wrap gap="xs" role="group" aria-label={t("plans.dose.weekdays")}>
          {oneToSeven.map((day) => (
            <Chip
              key={day}
              label={format.weekday(day).slice(0, 2)}
              aria-label={format.weekday(day, "long")}
              selected={chosen.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Stack>
      </Field>
    </>
  );
}
