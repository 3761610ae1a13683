import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ErrorState, LoadingState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { DayList } from "@/components/today/DayList";
import { DaySummary } from "@/components/today/DaySummary";
import { NewFeedback, TodayLinks } from "@/components/today/TodayLinks";
import { useEntryActions } from "@/components/today/useEntryActions";
import { useFormat } from "@/hooks/useFormat";
import { useLocalDate } from "@/hooks/useLocalDate";
import { refetchMyDay, useMyDay } from "@/hooks/useMyDay";
import { useMarkRead } from "@/hooks/useNotifications";
import type { Day } from "@shared/adherence/due";
import type { Log } from "@shared/api/completions";
import type { Plan } from "@shared/api/plans";
import { addDays } from "@shared/dates";
import { appliesOn } from "@shared/plans/schedule";

export default function TodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useLocalDate();
  useMarkRead(["plan_assigned", "plan_changed"]);
  return (
    <Screen title={t("common.nav.Today")} facts={format.date(today, "full")} onRefresh={refetchMyDay}>
      <NewFeedback />
      <TodayContent />
    </Screen>
  );
}

// Apart from the screen's frame, so that a tick does not render that again.
function TodayContent() {
  const { day, history, isUnknown } = useMyDay();
  if (day && history) return <DayView key={day.date} day={day} history={history} />;
  return isUnknown ? <ErrorState onRetry={() => void refetchMyDay()} /> : <LoadingState />;
}

function DayView({ day, history }: { day: Day; history: { plans: Plan[]; logs: Log[] } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actions, keptIn } = useEntryActions(day, history);
  const yesterday = addDays(day.date, -1);
  const hadYesterday = history.plans.some((plan) =>
    plan.revisions.some((item) => appliesOn(plan, item, yesterday)),
  );

  return (
    <>
      {day.state === "none" ? (
        <EmptyState icon="clipboard" title={t("today.empty.title")} message={t("today.empty.message")} />
      ) : day.state === "coming" ? (
        <EmptyState
          icon="calendar"
          title={t("today.coming.title", { date: format.date(day.startsOn ?? day.date, "full") })}
          message={t("today.coming.message")}
        />
      ) : (
        <DaySummary day={day} />
      )}
      <DayList day={day} actions={actions} keptIn={keptIn} />
      <TodayLinks hadYesterday={hadYesterday} hasPlan={day.state !== "none"} />
    </>
  );
}
