import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { useMyHistory } from "@/hooks/useMyDay";
import { useUnreadCount } from "@/hooks/useNotifications";
import { useReminderChoice } from "@/hooks/useReminders";
import { navigationRef } from "@/navigation/navigationRef";
import { dayOf } from "@shared/adherence/due";
import { addDays } from "@shared/dates";

import { YesterdaySheet } from "./YesterdaySheet";

export const NewFeedback = memo(function NewFeedback() {
  const { t } = useTranslation();
  const count = useUnreadCount(["video_feedback"]);
  if (count === 0) return null;
  return (
    <Card flush>
      <Row
        icon="video"
        tone="blue"
        title={t("today.feedback", { count })}
        onPress={() => navigationRef.navigate("MyVideos")}
      />
    </Card>
  );
});

function Yesterday({ onClose }: { onClose: () => void }) {
  const { history, today } = useMyHistory();
  return history ? <YesterdaySheet day={dayOf(history, addDays(today, -1))} onClose={onClose} /> : null;
}

/** The ways on from the foot of Today. */
export const TodayLinks = memo(function TodayLinks(props: { hadYesterday: boolean; hasPlan: boolean }) {
  const { t } = useTranslation();
  const [showsYesterday, setShowsYesterday] = useState(false);
  const offersReminders = useReminderChoice(({ isOn }) => !isOn) && props.hasPlan;
  if (!props.hadYesterday && !offersReminders) return null;
  return (
    <>
      <Card flush>
        {props.hadYesterday && (
          <Row icon="calendar" title={t("today.yesterday.open")} onPress={() => setShowsYesterday(true)} />
        )}
        {offersReminders && (
          <Row
            icon="bell"
            title={t("today.remindMe")}
            divider={props.hadYesterday}
            onPress={() => navigationRef.navigate("Reminders")}
          />
        )}
      </Card>
      {showsYesterday && <Yesterday onClose={() => setShowsYesterday(false)} />}
    </>
  );
});
