import { useEffect, useEffectEvent, useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/** A form opens on the device's copy of a record. Until it is edited, it follows the server's newer one. */
export function useFollowRecord<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  values: Values | undefined,
) {
  const content = JSON.stringify(values);
  const shown = useRef(content);
  const follow = useEffectEvent(() => {
    if (content !== shown.current && !form.formState.isDirty) form.reset(values);
    shown.current = content;
  });
  useEffect(() => follow(), [content]);
}
