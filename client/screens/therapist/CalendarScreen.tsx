import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppointmentCard } from "@/components/appointments/AppointmentCard";
import { WeekView } from "@/components/appointments/WeekView";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { SectionTitle } from "@/components/SectionTitle";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Stack } from "@/components/Stack";
import { prefetchWeek, useAppointmentRequests, useWeekAppointments } from "@/hooks/useAppointments";
import { useIsWide } from "@/hooks/useIsWide";
import { useMarkRead } from "@/hooks/useNotifications";
import type { ScreenProps } from "@/navigation/types";
import { calendarDate } from "@shared/api/fields";
import { endOf } from "@shared/appointments/rules";
import { addDays, instantAt, localDateAt, weekStart } from "@shared/dates";

const views = ["day", "week"] as const;
const FIRST_SLOT = "09:00";

export default function CalendarScreen({ route, navigation }: ScreenProps<"Calendar">) {
  const { t } = useTranslation();
  const { format, today, timeZone } = usePracticeCalendar();
  const isWide = useIsWide();
  const [view, setView] = useState<(typeof views)[number]>(isWide ? "week" : "day");
  const date = calendarDate.safeParse(route.params?.date).data ?? today;
  const monday = weekStart(date);
  const week = useWeekAppointments(date);
  const requests = useAppointmentRequests().data ?? [];
  useMarkRead(["appointment_requested", "appointment_changed"]);
  useEffect(() => void prefetchWeek(addDays(monday, 7)), [monday]);

  const booked = week.data?.filter(({ status }) => status !== "requested" && status !== "declined") ?? [];
  const onDay = booked.filter(({ start }) => localDateAt(start, timeZone) === date);
  const show = (day: string | undefined) => navigation.setParams({ date: day });
  const stride = view === "day" ? 1 : 7;

  function book() {
    const last = onDay.filter(({ status }) => status === "scheduled").pop();
    const start = last ? endOf(last) : instantAt(date, FIRST_SLOT, timeZone);
    navigation.navigate("AppointmentEditor", { start });
  }

  return (
    <Screen
      title={t("common.nav.Calendar")}
      facts={
        view === "day"
          ? format.date(date, "weekdayYear")
          : `${format.date(monday, "short")} – ${format.date(addDays(monday, 6))}`
      }
      width="full"
      add={{ label: t("calendar.new"), onPress: book }}
      onRefresh={week.refetch}
      actions={
        <Button compact variant="secondary" label={t("calendar.today")} onPress={() => show(undefined)} />
      }
      toolbar={
        <Stack row gap="sm" style={isWide && { maxWidth: 400 }}>
          <IconButton
            icon="chevron-left"
            label={t(`calendar.previous.${view}`)}
            onPress={() => show(addDays(date, -stride))}
          />
          <Stack grow>
            <SegmentedControl
              label={t("calendar.view.label")}
              options={views.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </Stack>
          <IconButton
            icon="chevron-right"
            label={t(`calendar.next.${view}`)}
            onPress={() => show(addDays(date, stride))}
          />
        </Stack>
      }
    >
      {requests.length > 0 && (
        <>
          <SectionTitle title={t("calendar.requests", { count: requests.length })} />
          <Stack row={isWide} wrap={isWide} style={{ alignItems: "stretch" }}>
            {requests.map((request) => (
              <Stack key={request.id} style={isWide && { width: 360 }}>
                <AppointmentCard appointment={request} />
              </Stack>
            ))}
          </Stack>
          <SectionTitle title={view === "day" ? format.day(date, today) : t("calendar.view.week")} />
        </>
      )}
      {week.isUnknown && <Notice icon="wifi-off" tone="neutral" message={t("common.notOnDevice")} />}
      <QueryState query={week}>
        {() =>
          view === "week" ? (
            <WeekView
              date={date}
              appointments={booked}
              onOpenDay={(day) => {
                show(day);
                setView("day");
              }}
            />
          ) : onDay.length > 0 ? (
            onDay.map((entry) => <AppointmentCard key={entry.id} appointment={entry} within="day" />)
          ) : (
            !week.isUnknown && (
              <EmptyState
                icon="calendar"
                title={t("calendar.noneOnDay")}
                message={t("calendar.noneOnDayHint")}
              />
            )
          )
        }
      </QueryState>
    </Screen>
  );
}
