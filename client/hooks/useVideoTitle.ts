import { useTranslation } from "react-i18next";

import { defineQuery, useApiQuery } from "@/lib/queries";
import { useSession } from "@/lib/session";

import { useLanguage } from "./useLanguage";
import { plansQuery } from "./usePlans";

const exercisesQuery = defineQuery("GET /exercises");

/** The name of a video's exercise. Until the server knows the video, it comes from the patient's plans. */
export function useVideoTitle({ planItemId, exerciseId }: { planItemId: string; exerciseId?: string }) {
  const { t } = useTranslation();
  const patientId = useSession((state) => state.user?.patient?.id);
  const plans = useApiQuery(
    plansQuery,
    { query: { patientId } },
    { enabled: !!patientId && !exerciseId },
  ).data;
  const exercises = useApiQuery(exercisesQuery, {
    query: { lang: useLanguage(), includeDeleted: "true" },
  }).data;
  const id =
    exerciseId ||
    plans?.flatMap((plan) => plan.revisions).find(({ itemId }) => itemId === planItemId)?.exerciseId;
  return exercises?.find((exercise) => exercise.id === id)?.title ?? t("videos.exerciseVideo");
}
