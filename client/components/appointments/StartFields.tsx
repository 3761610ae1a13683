import { Controller, type Control, type FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { PickerField } from "@/components/PickerField";
import { space } from "@/constants/theme";
import { calendarDate } from "@shared/api/fields";

export const startFields = { date: calendarDate, time: z.string().regex(/^\d\d:\d\d$/) };

interface StartFieldsProps<Values extends { date: string; time: string }, Parsed> {
  control: Control<Values, unknown, Parsed>;
  min?: string;
}

export function StartFields<Values extends { date: string; time: string }, Parsed>({
  control,
  min,
}: StartFieldsProps<Values, Parsed>) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {(["date", "time"] as const).map((mode) => (
        <Controller
          key={mode}
          control={control}
          name={mode as FieldPath<Values>}
          render={({ field, fieldState }) => (
            <PickerField
              mode={mode}
              label={t(`calendar.${mode}`)}
              value={String(field.value)}
              onChange={field.onChange}
              min={mode === "date" ? min : undefined}
              error={fieldState.error?.message}
              style={styles.field}
            />
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  field: { flexGrow: 1, flexBasis: 150 },
});
