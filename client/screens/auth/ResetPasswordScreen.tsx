import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountPage } from "@/components/account/AccountPage";
import { emailInput, newPasswordInput, verbatimInput } from "@/components/account/inputKinds";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { confirmPasswordReset, requestPasswordReset } from "@/hooks/useAccount";
import { useSubmit } from "@/hooks/useSubmit";
import type { ScreenProps } from "@/navigation/types";
import { resetConfirmInput, resetRequestInput } from "@shared/api/accounts";

interface Progress {
  email: string;
  step: "request" | "sent" | "noMail" | "hasCode";
}

interface StepProps extends Progress {
  onChange: (progress: Progress) => void;
}

export default function ResetPasswordScreen({ navigation }: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<Progress>({ email: "", step: "request" });
  const isRequest = progress.step === "request";
  const Step = isRequest ? RequestCode : ChoosePassword;
  return (
    <AccountPage
      title={t("auth.reset.title")}
      intro={isRequest ? t("auth.reset.intro") : undefined}
      onBack={navigation.goBack}
    >
      <Step {...progress} onChange={setProgress} />
    </AccountPage>
  );
}

function RequestCode({ email, onChange }: StepProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(resetRequestInput), defaultValues: { email } });
  const { submit, isSubmitting, problem } = useSubmit(form, async (body) => {
    const { mailAvailable } = await requestPasswordReset(body);
    onChange({ email: body.email, step: mailAvailable ? "sent" : "noMail" });
  });
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={t("auth.email")}
        {...emailInput}
        onSubmitEditing={submit}
      />
      {problem && <Notice tone="error" message={problem} />}
      <Button label={t("auth.reset.send")} loading={isSubmitting} onPress={submit} />
      <Button
        compact
        variant="plain"
        label={t("auth.reset.haveCode")}
        onPress={() => onChange({ email: form.getValues("email"), step: "hasCode" })}
      />
    </>
  );
}

function ChoosePassword({ email, step, onChange }: StepProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(resetConfirmInput),
    defaultValues: { email, code: "", password: "" },
  });
  const { control } = form;
  const { submit, isSubmitting, problem } = useSubmit(form, confirmPasswordReset, {
    reset_code_invalid: "code",
  });
  return (
    <>
      {step === "sent" && <Notice icon="mail" message={t("auth.reset.sent", { email })} />}
      {step === "noMail" && <Notice message={t("auth.reset.noMail")} />}
      {step === "hasCode" && (
        <FormField control={control} name="email" label={t("auth.email")} {...emailInput} />
      )}
      <FormField
        control={control}
        name="code"
        label={t("auth.reset.code")}
        {...verbatimInput}
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label={t("auth.reset.newPassword")}
        hint={t("auth.passwordHint")}
        {...newPasswordInput}
        onSubmitEditing={submit}
      />
      {problem && <Notice tone="error" message={problem} />}
      <Button label={t("auth.reset.confirm")} loading={isSubmitting} onPress={submit} />
      <Button
        compact
        variant="plain"
        label={t("auth.reset.again")}
        onPress={() => onChange({ email: form.getValues("email"), step: "request" })}
      />
    </>
  );
}
