import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountPage } from "@/components/account/AccountPage";
import { emailInput, newPasswordInput } from "@/components/account/inputKinds";
import { PrivacyNotice } from "@/components/account/PrivacyNotice";
import { Button } from "@/components/Button";
import { Checkbox } from "@/components/Checkbox";
import { Field } from "@/components/Field";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { signUp } from "@/hooks/useAccount";
import { useSubmit } from "@/hooks/useSubmit";
import { useInvite } from "@/navigation/linking";
import type { ScreenProps } from "@/navigation/types";
import { signUpInput } from "@shared/api/accounts";

export default function SignUpScreen({ navigation }: ScreenProps<"SignUp">) {
  const { t } = useTranslation();
  const isInvited = useInvite(({ code }) => code !== null);
  const [isReading, setReading] = useState(false);
  const form = useForm({
    resolver: zodResolver(signUpInput),
    defaultValues: {
      role: isInvited ? ("patient" as const) : undefined,
      displayName: "",
      email: "",
      password: "",
      acceptPrivacy: false,
    },
  });
  const { control } = form;
  const { submit, isSubmitting, problem } = useSubmit(form, signUp, { email_taken: "email" });
  const roles = [
    { value: "patient", label: t("auth.signUp.patient"), icon: "user" },
    { value: "therapist", label: t("auth.signUp.therapist"), icon: "clipboard" },
  ] as const;

  return (
    <AccountPage title={t("auth.createAccount")} onBack={navigation.goBack}>
      <Controller
        control={control}
        name="role"
        render={({ field, fieldState }) => (
          <Field
            label={t("auth.signUp.role")}
            hint={field.value && t(`auth.signUp.${field.value}Hint`)}
            error={fieldState.error && "choose"}
          >
            <SegmentedControl
              label={t("auth.signUp.role")}
              options={roles}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormField
        control={control}
        name="displayName"
        label={t("auth.signUp.name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormField
        control={control}
        name="email"
        label={t("auth.email")}
        {...emailInput}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label={t("auth.password")}
        hint={t("auth.passwordHint")}
        {...newPasswordInput}
      />
      <Controller
        control={control}
        name="acceptPrivacy"
        render={({ field, fieldState }) => (
          <Field label={t("auth.signUp.accept")} hideLabel error={fieldState.error?.message}>
            <Checkbox label={t("auth.signUp.accept")} checked={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Button
        compact
        variant="plain"
        icon="shield"
        label={t("auth.signUp.read")}
        onPress={() => setReading(true)}
      />
      {problem && <Notice tone="error" message={problem} />}
      <Button label={t("auth.createAccount")} loading={isSubmitting} onPress={submit} />
      <PrivacyNotice visible={isReading} onClose={() => setReading(false)} />
    </AccountPage>
  );
}
