import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

import { Button } from "./Button";
import { Field, useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { fromPickerDate, toPickerDate, type PickerFieldProps } from "./pickerValue";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The platform's own date or time picker. */
export function PickerField({ mode, value, onChange, min, max, ...field }: PickerFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [draft, setDraft] = useState<Date | null>(null);

  const choose = (date: Date) => onChange(fromPickerDate(mode, date));
  const limits = mode === "date" && {
    minimumDate: min ? toPickerDate(mode, min) : undefined,
    maximumDate: max ? toPickerDate(mode, max) : undefined,
  };
  const prompt = t(mode === "date" ? "common.chooseDate" : "common.chooseTime");
  const shown = value && mode === "date" ? format.date(value, "weekdayYear") : value || prompt;

  function open() {
    const start = value ? toPickerDate(mode, value) : new Date();
    if (Platform.OS !== "android") return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      ...limits,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <Field {...field}>
      <View style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalid]}>
        <Touchable aria-label={field.label} aria-valuetext={shown} onPress={open} style={styles.opener}>
          <Icon name={mode === "date" ? "calendar" : "clock"} color="secondary" />
          <Text color={value ? "text" : "secondary"} style={styles.value}>
            {shown}
          </Text>
        </Touchable>
        {field.optional && value ? (
          <IconButton icon="x" color="secondary" label={t("common.clear")} onPress={() => onChange("")} />
        ) : null}
      </View>
      {draft && (
        <Sheet title={field.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            value={draft}
            locale={format.locale}
            themeVariant={scheme}
            accentColor={colors.accentText}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.picker}
            {...limits}
          />
          <Button
            label={t("common.done")}
            onPress={() => {
              choose(draft);
              setDraft(null);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm, padding: space.md },
  value: { flex: 1 },
  picker: { alignSelf: "center" },
});
