import { useRef } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { errorCodeOf, type AppErrorCode } from "@/lib/apiError";
import { errorText } from "@/lib/errorText";

/**
 * Validates a form and sends it, once at a time. A refusal shows beside the field that `fieldOfError`
 * names for its code, and otherwise comes back as `problem`. What was typed stays.
 */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>,
  fieldOfError: Partial<Record<AppErrorCode, FieldPath<Values>>> = {},
) {
  const isSending = useRef(false);

  async function sendOnce(values: Parsed, sender: typeof send) {
    if (isSending.current) return;
    isSending.current = true;
    try {
      await sender(values);
    } catch (error) {
      const field = fieldOfError[errorCodeOf(error)];
      form.setError(field ?? "root", { message: errorText(error) }, { shouldFocus: true });
    }
    isSending.current = false;
  }

  /** For a second button that does something else with the same values. */
  const submitWith = (sender: typeof send) => void form.handleSubmit((values) => sendOnce(values, sender))();

  return {
    submit: () => submitWith(send),
    submitWith,
    isSubmitting: form.formState.isSubmitting,
    problem: form.formState.errors.root?.message,
  };
}
