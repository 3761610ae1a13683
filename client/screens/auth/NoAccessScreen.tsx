import { useTranslation } from "react-i18next";

import { AccountLinks } from "@/components/account/AccountLinks";
import { AccountPage } from "@/components/account/AccountPage";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { refreshMe, useMe } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { errorText } from "@/lib/errorText";
import { toast } from "@/lib/overlays";
import { currentUser } from "@/lib/session";
import { localDateAt } from "@shared/dates";

/** For a patient who was archived, or whose practice has closed. */
export default function NoAccessScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const reason = me?.state === "practice_closed" ? "closed" : "archived";
  const erasedOn =
    me?.erasureAt && localDateAt(me.erasureAt, Intl.DateTimeFormat().resolvedOptions().timeZone);

  async function checkAgain() {
    try {
      await refreshMe();
      if (currentUser()?.state === "archived") toast.info(t("auth.noAccess.unchanged"));
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  return (
    <AccountPage title={t(`auth.noAccess.${reason}Title`)} intro={t(`auth.noAccess.${reason}`)}>
      {erasedOn && (
        <Notice icon="clock" message={t("auth.noAccess.erasure", { date: format.date(erasedOn, "long") })} />
      )}
      {reason === "archived" && (
        <Button variant="secondary" icon="refresh-cw" label={t("auth.noAccess.check")} onPress={checkAgain} />
      )}
      <AccountLinks />
    </AccountPage>
  );
}
