import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import type { FieldProps } from "./Field";

type Mode = "date" | "time";

export interface PickerFieldProps extends FieldProps {
  mode: Mode;
  /** `YYYY-MM-DD` or `HH:mm`, in no zone; empty for none. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
}

/** The pickers work in the device's zone. Noon, and a day in January, keep clear of clock changes. */
export function toPickerDate(mode: Mode, value: string) {
  return parseISO(mode === "date" ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
}

export function fromPickerDate(mode: Mode, date: Date) {
  return lightFormat(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm");
}
