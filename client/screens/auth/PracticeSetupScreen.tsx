import { useTranslation } from "react-i18next";

import { AccountLinks } from "@/components/account/AccountLinks";
import { AccountPage } from "@/components/account/AccountPage";
import { PracticeForm } from "@/components/account/PracticeForm";

export default function PracticeSetupScreen() {
  const { t } = useTranslation();
  return (
    <AccountPage title={t("auth.setup.title")} intro={t("auth.setup.intro")}>
      <PracticeForm submitLabel={t("auth.setup.submit")} />
      <AccountLinks />
    </AccountPage>
  );
}
