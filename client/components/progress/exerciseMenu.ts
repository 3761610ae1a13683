import { i18n } from "@/lib/i18n";
import { showMenu } from "@/lib/overlays";
import { navigationRef } from "@/navigation/navigationRef";
import type { ItemRevision, Plan } from "@shared/api/plans";

/** The ways on from an exercise's row: to its place in the plan, while it has one, and to the chat. */
export function showExerciseMenu(
  title: string,
  patientId: string,
  source: { plan: Plan; item: ItemRevision } | null,
) {
  const isEditable =
    source?.plan.status === "active" && source.plan.items.some(({ id }) => id === source.item.itemId);
  showMenu({
    title,
    items: [
      isEditable && {
        label: i18n.t("progress.exercises.change"),
        icon: "sliders",
        onPress: () =>
          navigationRef.navigate("PlanEditor", {
            patientId,
            planId: source.plan.id,
            itemId: source.item.itemId,
          }),
      },
      {
        label: i18n.t("progress.exercises.chat"),
        icon: "message-circle",
        onPress: () => navigationRef.navigate("Chat", { patientId }),
      },
    ],
  });
}
