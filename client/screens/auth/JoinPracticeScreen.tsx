import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AccountLinks } from "@/components/account/AccountLinks";
import { AccountPage } from "@/components/account/AccountPage";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { typography } from "@/constants/theme";
import { joinPractice } from "@/hooks/useAccount";
import { useSubmit } from "@/hooks/useSubmit";
import { useInvite } from "@/navigation/linking";
import { joinInput } from "@shared/api/accounts";

export default function JoinPracticeScreen() {
  const { t } = useTranslation();
  const invitedCode = useInvite(({ code }) => code);
  const form = useForm({ resolver: zodResolver(joinInput), values: { code: invitedCode ?? "" } });
  const { submit, isSubmitting, problem } = useSubmit(form, ({ code }) => joinPractice(code), {
    code_not_valid: "code",
  });

  return (
    <AccountPage title={t("auth.join.title")} intro={t("auth.join.intro")}>
      <FormField
        control={form.control}
        name="code"
        label={t("auth.join.code")}
        hint={t("auth.join.hint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxFontSizeMultiplier={1.3}
        onSubmitEditing={submit}
        inputStyle={styles.code}
      />
      {problem && <Notice tone="error" message={problem} />}
      <Button label={t("auth.join.submit")} loading={isSubmitting} onPress={submit} />
      <AccountLinks />
    </AccountPage>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, minHeight: 68, letterSpacing: 6, textAlign: "center" },
});
