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
  return new Date(mode === "date" ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
}

export function fromPickerDate(mode: Mode, date: Date) {
  const two = (part: number) => String(part).padStart(2, "0");
  return mode === "date"
    ? `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`
    : `${two(date.getHours())}:${two(date.getMinutes())}`;
}
