import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountPage } from "@/components/account/AccountPage";
import { emailInput, passwordInput } from "@/components/account/inputKinds";
import { ServerAddressForm } from "@/components/account/ServerAddressForm";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { signIn } from "@/hooks/useAccount";
import { useSubmit } from "@/hooks/useSubmit";
import { canChangeServerAddress, getServerAddress } from "@/lib/serverAddress";
import { useInvite } from "@/navigation/linking";
import type { ScreenProps } from "@/navigation/types";
import { signInInput } from "@shared/api/accounts";

export default function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const isInvited = useInvite(({ code }) => code !== null);
  const [asksForServer, setAsksForServer] = useState(canChangeServerAddress && !getServerAddress());
  const form = useForm({ resolver: zodResolver(signInInput), defaultValues: { email: "", password: "" } });
  const { submit, isSubmitting, problem } = useSubmit(form, signIn, { wrong_credentials: "password" });
  const page = { title: t("common.appName"), intro: t("auth.tagline") };

  if (asksForServer) {
    const close = () => setAsksForServer(false);
    return (
      <AccountPage {...page} onBack={getServerAddress() ? close : undefined}>
        <ServerAddressForm onSaved={close} />
      </AccountPage>
    );
  }

  return (
    <AccountPage {...page}>
      {isInvited && <Notice icon="mail" message={t("auth.invited")} />}
      <FormField
        control={form.control}
        name="email"
        label={t("auth.email")}
        {...emailInput}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label={t("auth.password")}
        {...passwordInput}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {problem && <Notice tone="error" message={problem} />}
      <Stack gap="sm">
        <Button label={t("auth.signIn")} loading={isSubmitting} onPress={submit} />
        <Button
          compact
          variant="plain"
          label={t("auth.forgot")}
          onPress={() => navigation.navigate("ResetPassword")}
        />
      </Stack>
      <Stack gap="sm">
        <Text variant="row" color="secondary" center>
          {t("auth.newHere")}
        </Text>
        <Button
          variant="secondary"
          label={t("auth.createAccount")}
          onPress={() => navigation.navigate("SignUp")}
        />
      </Stack>
      {canChangeServerAddress && (
        <Button
          compact
          variant="plain"
          icon="server"
          label={t("auth.server.current", { host: getServerAddress().replace("https://", "") })}
          onPress={() => setAsksForServer(true)}
        />
      )}
    </AccountPage>
  );
}
