import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { DayList } from "@/components/today/DayList";
import { useLogbook } from "@/hooks/useCompletions";
import { useFormat } from "@/hooks/useFormat";
import { previewSave, usePlans } from "@/hooks/usePlans";
import { errorCodeText } from "@/lib/errorText";
import type { Patient } from "@shared/api/patients";
import { planInput } from "@shared/api/plans";
import { laterOf } from "@shared/dates";
import type { PlanSave } from "@shared/plans/applySave";
import { overlappedPlan, contentOf } from "@shared/plans/content";
import { weekAhead } from "@shared/plans/weekAhead";

interface PreviewSheetProps {
  patient: Patient;
  save: PlanSave;
  today: string;
  onClose: () => void;
}

/** The patient's coming week, by the rules of their Today screen, with their other plans included. */
export function PreviewSheet({ patient, save, today, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const plans = usePlans(patient).data ?? [];
  const logs = useLogbook(patient.id).data?.logs ?? [];
  const [dayIndex, setDayIndex] = useState(0);

  const { plan, refusal } = planInput.safeParse(save).success
    ? previewSave(patient, save)
    : { plan: undefined, refusal: "invalid_request" as const };
  const replaced = overlappedPlan(save.id, contentOf(save), plans, today);
  const others = plans.filter((other) => other.id !== save.id && other !== replaced);
  const days = plan ? weekAhead({ plans: [plan, ...others], logs }, laterOf(today, plan.startDate)) : [];
  const day = days[dayIndex];
  const due = day?.entries.filter(({ state }) => state !== "rest") ?? [];

  return (
    <Sheet title={t("plans.preview.title", { name: patient.name })} onClose={onClose}>
      {refusal && <Notice tone="error" message={errorCodeText(refusal)} />}
      <ChipRow label={t("plans.preview.days")}>
        {days.map(({ date }, at) => (
          <Chip
            key={date}
            label={format.day(date, today)}
            selected={at === dayIndex}
            onPress={() => setDayIndex(at)}
          />
        ))}
      </ChipRow>
      {day && (
        <Text variant="section" heading={3}>
          {due.length > 0
            ? [
                t("plans.exercises", { count: due.length }),
                day.minutesLeft > 0 && t("plans.preview.minutes", { count: day.minutesLeft }),
              ]
                .filter(Boolean)
                .join(" · ")
            : t("plans.preview.rest")}
        </Text>
      )}
      {day && (
        <Stack>
          <DayList day={day} />
        </Stack>
      )}
      <Text variant="detail" color="secondary">
        {t("plans.preview.hint")}
      </Text>
    </Sheet>
  );
}
