import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { newPasswordInput, passwordInput } from "@/components/account/inputKinds";
import { FormField } from "@/components/FormField";
import { changePassword } from "@/hooks/usePrivacy";
import { passwordChangeInput } from "@shared/api/accounts";

import { FormSheet } from "./FormSheet";

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordChangeInput),
    defaultValues: { currentPassword: "", password: "" },
  });
  const { control } = form;
  return (
    <FormSheet
      title={t("settings.password.title")}
      form={form}
      send={changePassword}
      fieldOfError={{ wrong_password: "currentPassword" }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="currentPassword"
        label={t("settings.password.current")}
        {...passwordInput}
      />
      <FormField
        control={control}
        name="password"
        label={t("settings.password.new")}
        hint={t("settings.password.hint")}
        {...newPasswordInput}
      />
    </FormSheet>
  );
}
