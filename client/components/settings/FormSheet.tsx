import type { ReactNode } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useSubmit } from "@/hooks/useSubmit";
import type { AppErrorCode } from "@/lib/apiError";
import { toast } from "@/lib/overlays";

interface FormSheetProps<Values extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  send: (values: Parsed) => Promise<unknown>;
  fieldOfError?: Partial<Record<AppErrorCode, FieldPath<Values>>>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form that closes once it is saved. */
export function FormSheet<Values extends FieldValues, Parsed>(props: FormSheetProps<Values, Parsed>) {
  const { title, form, send, fieldOfError, onClose, children } = props;
  const { t } = useTranslation();
  async function save(values: Parsed) {
    await send(values);
    onClose();
    toast.success(t("common.saved"));
  }
  const { submit, isSubmitting, problem } = useSubmit(form, save, fieldOfError);
  return (
    <Sheet
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("common.save")} loading={isSubmitting} onPress={submit} />}
    >
      {children}
      {problem && <Notice tone="error" message={problem} />}
    </Sheet>
  );
}
