import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useMe } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import { dropDraft } from "@/hooks/usePlanDrafts";
import { deleteDraft, endPlan } from "@/hooks/usePlans";
import { errorText } from "@/lib/errorText";
import { confirm, showMenu, toast, type MenuItem } from "@/lib/overlays";
import type { Patient } from "@shared/api/patients";
import type { Plan } from "@shared/api/plans";
import { languages } from "@shared/languages";

import { continueAsDraft } from "./newPlan";
import { printHandout } from "./printHandout";

const showFailure = (error: unknown) => toast.error(errorText(error));

/** What can be done with a plan in its present state, for menus and buttons alike. */
export function usePlanActions(patient: Patient, plan: Plan, today: string, closePlanPage?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practice = useMe()?.practice;
  const ownLanguage = useLanguage();
  const { name, status } = plan;
  const isOpen = patient.status !== "archived";
  const openEditor = (planId: string, itemId?: string) =>
    navigation.navigate("PlanEditor", { patientId: patient.id, planId, ...(itemId && { itemId }) });

  const chooseLanguage = () =>
    showMenu({
      title: t("plans.handout.language"),
      items: [ownLanguage, ...languages.filter((other) => other !== ownLanguage)].map((language) => ({
        label: t(`plans.handout.in.${language}`),
        icon: "printer",
        onPress: () =>
          practice && void printHandout({ practice, patient, plan, today, language }).catch(showFailure),
      })),
    });

  async function end() {
    const question = { title: t("plans.end.title", { name }), message: t("plans.end.message") };
    if (!(await confirm({ ...question, confirmLabel: t("plans.actions.end"), danger: true }))) return;
    await endPlan(patient, plan);
    toast.success(t("plans.saved.ended"));
  }

  async function remove() {
    if (
      !(await confirm({
        title: t("plans.deleteTitle", { name }),
        confirmLabel: t("common.delete"),
        danger: true,
      }))
    )
      return;
    closePlanPage?.();
    await deleteDraft(plan);
    dropDraft(plan.id);
  }

  const offer = (when: boolean, item: MenuItem) => (when ? item : undefined);
  return {
    openEditor,
    edit: offer(isOpen && status !== "ended", {
      label: t("common.edit"),
      icon: "edit-2",
      onPress: () => openEditor(plan.id),
    }),
    handout: offer(plan.items.length > 0, {
      label: t("plans.actions.handout"),
      icon: "printer",
      onPress: chooseLanguage,
    }),
    continue: offer(isOpen && status !== "draft", {
      label: t("plans.actions.continue"),
      icon: "copy",
      onPress: () => {
        closePlanPage?.();
        openEditor(continueAsDraft(plan, today));
      },
    }),
    end: offer(status === "active", {
      label: t("plans.actions.end"),
      icon: "stop-circle",
      danger: true,
      onPress: () => void end().catch(showFailure),
    }),
    remove: offer(status === "draft", {
      label: t("plans.actions.deleteDraft"),
      icon: "trash-2",
      danger: true,
      onPress: () => void remove().catch(showFailure),
    }),
  };
}
