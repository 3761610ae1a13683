import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { DateField, type DateFieldProps } from "./DateField";
import { TextField, type TextFieldProps } from "./TextField";

interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form value, with that value's error below it. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Bound<Values, Parsed> & Omit<TextFieldProps, "value" | "onChangeText">) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** The same for a typed calendar date. */
export function FormDateField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Bound<Values, Parsed> & Omit<DateFieldProps, "value" | "onChange">) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
