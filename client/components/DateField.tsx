import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { parseTypedDate } from "@shared/format";

import { TextField, type TextFieldProps } from "./TextField";

export interface DateFieldProps extends Omit<
  TextFieldProps,
  "value" | "onChange" | "onChangeText" | "onBlur"
> {
  value: string | null | undefined;
  /** Gets `YYYY-MM-DD` once the text is a date, and until then the text itself, which validation refuses. */
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** For a field that knows more spellings, such as a birth date with its two-digit year. */
  parse?: (typed: string) => string | null;
}

const keyboardType = Platform.select({ ios: "numbers-and-punctuation", default: "numeric" } as const);

/** A date that is typed, day first. For a birth date that is quicker than any picker. */
export function DateField({ value, onChange, onBlur, parse = parseTypedDate, ...rest }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const stored = value ?? "";
  const valueOf = (text: string) => parse(text) ?? text;
  const tidy = parseTypedDate(stored) === stored ? format.date(stored, "numeric") : stored;

  return (
    <TextField
      placeholder={t("common.datePattern")}
      keyboardType={keyboardType}
      autoCorrect={false}
      value={typed !== null && valueOf(typed) === stored ? typed : tidy}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      onBlur={() => {
        setTyped(null);
        onBlur?.();
      }}
      {...rest}
    />
  );
}
