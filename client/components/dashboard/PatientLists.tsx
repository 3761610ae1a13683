import { useTranslation } from "react-i18next";

import { PagedCard } from "@/components/PagedCard";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import { useRecentComments } from "@/hooks/useCompletions";
import { useFormat } from "@/hooks/useFormat";
import { navigationRef } from "@/navigation/navigationRef";
import type { PatientDetailTab } from "@/navigation/types";
import { isPlanEndingSoon } from "@shared/adherence/summary";
import type { Patient } from "@shared/api/patients";

import { AdherenceFigure } from "./AdherenceFigure";

const FIRST_ROWS = 5;

export const openPatient = (patientId: string, tab: PatientDetailTab) =>
  navigationRef.navigate("PatientDetail", { patientId, tab });

/** `patients` are those under 50 %, in their order. */
export function LowAdherenceList({ patients }: { patients: Patient[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedCard
      testID="low-adherence"
      title={t("dashboard.low.title")}
      emptyText={t("dashboard.low.none")}
      items={patients}
      first={FIRST_ROWS}
      renderRow={({ id, name, adherence, done, target, justStarted, noDataSince }) => (
        <Row
          key={id}
          divider
          title={name}
          facts={[
            t("progress.ofTarget", { done, target: format.number(target) }),
            justStarted && t("progress.justStarted"),
            noDataSince && t("progress.noDataSince", { date: format.date(noDataSince, "short") }),
          ]}
          trailing={<AdherenceFigure adherence={adherence} />}
          onPress={() => openPatient(id, "progress")}
        />
      )}
    />
  );
}

export function EndingPlansList({ patients, today }: { patients: Patient[]; today: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ending = patients
    .filter((patient) => isPlanEndingSoon(patient, today))
    .sort((a, b) => (a.planEndsOn ?? "").localeCompare(b.planEndsOn ?? ""));
  return (
    <PagedCard
      testID="ending-plans"
      title={t("dashboard.ending.title")}
      items={ending}
      first={FIRST_ROWS}
      renderRow={({ id, name, planEndsOn, adherence }) => (
        <Row
          key={id}
          divider
          title={name}
          facts={t("dashboard.ending.lastDay", { day: format.day(planEndsOn ?? today, today) })}
          trailing={<AdherenceFigure adherence={adherence} />}
          onPress={() => openPatient(id, "plans")}
        />
      )}
    />
  );
}

export function RecentCommentsList({
  patientsById,
  today,
}: {
  patientsById: Map<string, Patient>;
  today: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const comments = useRecentComments().data?.filter(({ patientId }) => patientsById.has(patientId)) ?? [];
  return (
    <PagedCard
      testID="recent-comments"
      title={t("dashboard.comments")}
      items={comments}
      first={FIRST_ROWS}
      renderRow={({ id, patientId, localDate, painScore, skipReason, comment }) => (
        <Row
          key={id}
          divider
          title={patientsById.get(patientId)?.name ?? ""}
          facts={[
            format.day(localDate, today),
            skipReason && t("progress.skipped", { reason: t(`progress.skipReason.${skipReason}`) }),
            typeof painScore === "number" && t("progress.painScore", { score: painScore }),
          ]}
          onPress={() => openPatient(patientId, "progress")}
        >
          <Text variant="row" numberOfLines={3}>
            {comment}
          </Text>
        </Row>
      )}
    />
  );
}
