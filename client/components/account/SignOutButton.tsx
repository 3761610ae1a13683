import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/Button";
import { signOut, useUnsentCount } from "@/hooks/useAccount";
import { useDraftCount } from "@/hooks/usePlanDrafts";
import { errorText } from "@/lib/errorText";
import { confirm, toast } from "@/lib/overlays";

/** Says first how many changes are unsent, if any are. */
export function SignOutButton(look: Pick<ButtonProps, "variant" | "compact" | "style">) {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const draftCount = useDraftCount();
  const label = t("auth.signOut");

  async function leave() {
    const question = {
      title: t("auth.signOutQuestion"),
      message: [
        count > 0 && t("auth.unsent", { count }),
        draftCount > 0 && t("plans.lostOnSignOut", { count: draftCount }),
      ]
        .filter(Boolean)
        .join(" "),
      confirmLabel: label,
    };
    if (count + draftCount > 0 && !(await confirm(question))) return;
    await signOut().catch((error: unknown) => toast.error(errorText(error)));
  }

  return <Button label={label} icon="log-out" variant="secondary" onPress={leave} {...look} />;
}
