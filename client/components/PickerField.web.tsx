import { useState } from "react";
import { View } from "react-native";

import { size, space, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Field, useFieldStyles } from "./Field";
import type { PickerFieldProps } from "./pickerValue";

export function PickerField({ mode, value, onChange, min, max, ...field }: PickerFieldProps) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View style={[styles.box, Boolean(field.error) && styles.invalid, isFocused && styles.focused]}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ""}
          min={min}
          // Without a maximum, the year takes six digits.
          max={max ?? (mode === "date" ? "9999-12-31" : undefined)}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            height: size.field - 2,
            padding: `0 ${space.md}px`,
            border: 0,
            background: "none",
            color: colors.text,
            font: `${typography.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
          }}
        />
      </View>
    </Field>
  );
}
