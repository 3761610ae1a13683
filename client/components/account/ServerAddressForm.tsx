import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { useSubmit } from "@/hooks/useSubmit";
import { getServerAddress, setServerAddress } from "@/lib/serverAddress";

export function ServerAddressForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { address: getServerAddress() } });
  const { submit, isSubmitting, problem } = useSubmit(form, ({ address }) =>
    setServerAddress(address).then(onSaved),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t("auth.server.label")}
        hint={t("auth.server.hint")}
        error={problem}
        placeholder="physio.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t("auth.server.connect")} loading={isSubmitting} onPress={submit} />
    </>
  );
}
