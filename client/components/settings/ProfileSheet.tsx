import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "@/components/FormField";
import { updateProfile, useMe } from "@/hooks/useAccount";
import { signUpInput } from "@shared/api/accounts";

import { FormSheet } from "./FormSheet";

const nameForm = signUpInput.pick({ displayName: true });

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const displayName = useMe()?.displayName ?? "";
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { displayName } });
  return (
    <FormSheet title={t("settings.profile")} form={form} send={updateProfile} onClose={onClose}>
      <FormField control={form.control} name="displayName" label={t("settings.name")} autoComplete="name" />
    </FormSheet>
  );
}
