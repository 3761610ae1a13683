import { useTranslation } from "react-i18next";

import { useApiQuery } from "@/lib/queries";
import { useSession } from "@/lib/session";

import { useExercises } from "./useExercises";
import { plansQuery } from "./usePlans";

/** The name of a video's exercise. Until the server knows the video, it comes from the patient's plans. */
export function useVideoTitle({ planItemId, exerciseId }: { planItemId: string; exerciseId?: string }) {
  const { t } = useTranslation();
  const patientId = useSession((state) => state.user?.patient?.id);
  const plans = useApiQuery(
    plansQuery,
    { query: { patientId } },
    { enabled: !!patientId && !exerciseId },
  ).data;
  const { byId } = useExercises();
  const id =
    exerciseId ||
    plans?.flatMap((plan) => plan.revisions).find(({ itemId }) => itemId === planItemId)?.exerciseId;
  return byId.get(id ?? "")?.title ?? t("videos.exerciseVideo");
}
