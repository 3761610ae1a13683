import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { passwordInput } from "@/components/account/inputKinds";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useMoments } from "@/hooks/useMoments";
import { requestDeletion } from "@/hooks/usePrivacy";
import { useSubmit } from "@/hooks/useSubmit";
import { toast } from "@/lib/overlays";
import { deletionInput } from "@shared/api/privacy";
import { limits } from "@shared/limits";

import { ExportButton } from "./ExportSheet";

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dateOf } = useMoments();
  const role = useMe()?.role ?? "patient";
  const form = useForm({ resolver: zodResolver(deletionInput), defaultValues: { password: "" } });
  const { submit, isSubmitting, problem } = useSubmit(
    form,
    async ({ password }) => {
      const { erasureAt } = await requestDeletion(password);
      toast.info(t("settings.deletion.done", { date: format.date(dateOf(erasureAt), "long") }));
    },
    { wrong_password: "password" },
  );
  return (
    <Sheet
      title={t("settings.deletion.title")}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t("settings.deletion.action")}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text>{t(`settings.deletion.${role}`, { days: limits.erasureDays })}</Text>
      <Text color="secondary">{t("settings.deletion.exportFirst")}</Text>
      <ExportButton variant="secondary" />
      <FormField
        control={form.control}
        name="password"
        label={t("settings.deletion.password")}
        {...passwordInput}
      />
      {problem && <Notice tone="error" message={problem} />}
    </Sheet>
  );
}
