import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { PickerField } from "@/components/PickerField";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Toggle } from "@/components/Toggle";
import { deviceTimeZone } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useMyHistory } from "@/hooks/useMyDay";
import { useNotificationPermission } from "@/hooks/useNotifications";
import { plannedReminders, useReminderChoice } from "@/hooks/useReminders";
import { reportError } from "@/lib/crashReports";
import { reminders } from "@/lib/device/reminders";
import { MAX_REMINDER_TIMES } from "@shared/adherence/reminders";
import { wallTimeAt } from "@shared/dates";

const suggestedTimes = ["09:00", "13:00", "18:00", "20:00"];

export default function RemindersScreen() {
  const { t } = useTranslation();
  const { isOn, times } = useReminderChoice();
  const permission = useNotificationPermission();
  const askPermission = () => void permission.request().catch(reportError);
  const isBlocked = permission.status !== undefined && permission.status !== "granted";
  // A browser that has said no cannot be asked again, nor its settings be opened.
  const canAsk = reminders.reachClosedApp || permission.status === "undetermined";

  function turn(on: boolean) {
    useReminderChoice.setState({ isOn: on });
    if (on && permission.status === "undetermined") askPermission();
  }

  return (
    <Screen title={t("common.nav.Reminders")} width="form">
      <Card>
        <Toggle
          icon="bell"
          label={t("today.reminders.toggle")}
          hint={t("today.reminders.hint")}
          value={isOn}
          onChange={turn}
        />
      </Card>
      {isOn && isBlocked && (
        <Notice
          icon="bell-off"
          message={t(canAsk ? "today.reminders.blocked" : "today.reminders.blockedInBrowser")}
        >
          {canAsk && <Button label={t("today.reminders.allow")} onPress={askPermission} />}
        </Notice>
      )}
      {isOn && <ReminderTimes times={times} />}
      {isOn && permission.status === "granted" && <NextReminder times={times} />}
      {!reminders.reachClosedApp && <Notice tone="neutral" message={t("today.reminders.browser")} />}
    </Screen>
  );
}

function ReminderTimes({ times }: { times: string[] }) {
  const { t } = useTranslation();
  const setTimes = (changed: string[]) => useReminderChoice.setState({ times: changed });
  const suggestion = suggestedTimes.find((time) => !times.includes(time));
  return (
    <Card>
      {times.map((time, index) => (
        <Stack key={index} row gap="xs" style={styles.time}>
          <PickerField
            mode="time"
            label={t("today.reminders.time", { number: index + 1 })}
            value={time}
            onChange={(picked) => setTimes(times.map((known, at) => (at === index ? picked : known)))}
            style={styles.grow}
          />
          {times.length > 1 && (
            <IconButton
              large
              icon="trash-2"
              color="secondary"
              label={t("today.reminders.remove", { number: index + 1 })}
              onPress={() => setTimes(times.filter((_, at) => at !== index))}
            />
          )}
        </Stack>
      ))}
      {suggestion && times.length < MAX_REMINDER_TIMES && (
        <Button
          variant="dashed"
          icon="plus"
          label={t("today.reminders.add")}
          onPress={() => setTimes([...times, suggestion])}
        />
      )}
    </Card>
  );
}

function NextReminder({ times }: { times: string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { history, today } = useMyHistory();
  const planned = useMemo(() => history && plannedReminders(history, times), [history, times]);
  if (!planned || !times.some(Boolean)) return null;
  if (planned[0] === undefined) return <Notice tone="neutral" message={t("today.reminders.noneDue")} />;
  const { date, time } = wallTimeAt(new Date(planned[0]), deviceTimeZone());
  return (
    <Notice
      tone="success"
      icon="clock"
      message={t("today.reminders.next", { day: format.day(date, today), time })}
    />
  );
}

const styles = StyleSheet.create({ time: { alignItems: "flex-end" }, grow: { flex: 1 } });
