import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/Chip";
import { Field } from "@/components/Field";
import { PickerField } from "@/components/PickerField";
import { Text } from "@/components/Text";
import { size, space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { OpenDraft } from "@/hooks/usePlanDrafts";
import { addDays } from "@shared/dates";
import type { PlanContent } from "@shared/plans/content";

const usualWeeks = [2, 4, 6, 12];

interface PlanDatesProps extends Pick<PlanContent, "startDate" | "endDate"> {
  edit: OpenDraft["edit"];
  problems: Record<string, string>;
  canMoveStart: boolean;
  today: string;
}

export const PlanDates = memo(function PlanDates({
  startDate,
  endDate,
  edit,
  problems,
  canMoveStart,
  today,
}: PlanDatesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const set = (dates: Partial<PlanContent>) => edit((content) => ({ ...content, ...dates }));
  // A browser reports a date while its year is still being typed.
  const from = startDate >= "2000" ? startDate : today;
  const endsAtOnce = !canMoveStart && endDate !== null && endDate < today;

  return (
    <>
      <View style={styles.dates}>
        {canMoveStart ? (
          <PickerField
            mode="date"
            label={t("plans.fields.startDate")}
            value={startDate}
            error={problems.startDate}
            onChange={(date) => set({ startDate: date })}
            style={styles.date}
          />
        ) : (
          <Field label={t("plans.fields.startDate")} style={styles.date}>
            <View style={styles.fixed}>
              <Text>{format.date(from)}</Text>
            </View>
          </Field>
        )}
        <PickerField
          mode="date"
          optional
          label={t("plans.fields.endDate")}
          value={endDate ?? ""}
          min={from}
          error={problems.endDate}
          hint={endsAtOnce ? t("plans.editor.endsAtOnce") : undefined}
          onChange={(date) => set({ endDate: date || null })}
          style={styles.date}
        />
      </View>
      <ChipRow label={t("plans.editor.length")}>
        {usualWeeks.map((count) => {
          const last = addDays(from, count * 7 - 1);
          const selected = last === endDate;
          return (
            last >= today && (
              <Chip
                key={count}
                label={t("plans.weeks", { count })}
                selected={selected}
                onPress={() => set({ endDate: selected ? null : last })}
              />
            )
          );
        })}
      </ChipRow>
    </>
  );
});

const styles = StyleSheet.create({
  dates: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  date: { flexGrow: 1, flexBasis: 160 },
  fixed: { minHeight: size.field, justifyContent: "center" },
});
