import { useState } from "react";
import { useTranslation } from "react-i18next";

import { takeStep } from "@/components/appointments/appointmentActions";
import { AppointmentGroups } from "@/components/appointments/AppointmentGroups";
import { RequestSheet } from "@/components/appointments/RequestSheet";
import { StatusTag } from "@/components/appointments/StatusTag";
import { useAppointmentTimes } from "@/components/appointments/useAppointmentTimes";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListCard } from "@/components/ListCard";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Text } from "@/components/Text";
import { deviceTimeZone, useMe } from "@/hooks/useAccount";
import { useAppointments, usePracticeZone } from "@/hooks/useAppointments";
import { useMarkRead } from "@/hooks/useNotifications";
import type { Appointment } from "@shared/api/appointments";
import { isEarlyEnoughToCancel, isOpen } from "@shared/appointments/rules";
import { wallTimeAt } from "@shared/dates";

function MyCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { dayAndHours } = useAppointmentTimes(appointment);
  const { id, start, status, type, location, requestNote } = appointment;
  const now = new Date();
  const isAhead = status === "scheduled" && new Date(start) > now;
  const cancelling = isEarlyEnoughToCancel(start, now) ? (
    <Button
      variant="secondary"
      label={t("calendar.step.cancelled")}
      onPress={() => takeStep(appointment, "cancelled")}
    />
  ) : (
    <Text variant="detail" color="secondary">
      {t("calendar.tooLateToCancel")}
    </Text>
  );
  return (
    <SyncStatus recordId={id}>
      <ListCard
        testID="appointment"
        title={dayAndHours}
        facts={[type, location]}
        edge={isOpen(status) ? "accent" : "divider"}
        footer={isAhead && cancelling}
      >
        {requestNote ? <Text variant="row">{requestNote}</Text> : null}
        <Stack row>
          <StatusTag status={status} />
        </Stack>
      </ListCard>
    </SyncStatus>
  );
}

export default function MyAppointmentsScreen() {
  const { t } = useTranslation();
  const query = useAppointments();
  const zone = usePracticeZone();
  const [isRequesting, setRequesting] = useState(false);
  const now = new Date();
  const isAbroad = wallTimeAt(now, zone).time !== wallTimeAt(now, deviceTimeZone()).time;
  useMarkRead(["appointment_changed"]);

  return (
    <Screen
      title={t("common.nav.MyAppointments")}
      facts={[useMe()?.practice?.name, isAbroad && t("calendar.inZone", { zone })]}
      onRefresh={query.refetch}
      footer={<Button icon="plus" label={t("calendar.request.title")} onPress={() => setRequesting(true)} />}
    >
      <QueryState query={query}>
        {(appointments) =>
          appointments.length > 0 ? (
            <AppointmentGroups appointments={appointments} card={MyCard} />
          ) : (
            <EmptyState
              icon="calendar"
              title={t(query.isUnknown ? "calendar.notLoaded" : "calendar.none")}
              message={t("calendar.request.intro")}
            />
          )
        }
      </QueryState>
      {isRequesting && <RequestSheet onClose={() => setRequesting(false)} />}
    </Screen>
  );
}
