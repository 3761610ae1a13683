import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryState } from "@/components/QueryState";
import { Stack } from "@/components/Stack";
import { useAppointments } from "@/hooks/useAppointments";
import { usePatient } from "@/hooks/usePatients";
import type { Appointment } from "@shared/api/appointments";

import { AppointmentCard } from "./AppointmentCard";
import { AppointmentGroups } from "./AppointmentGroups";

const OwnCard = (props: { appointment: Appointment }) => <AppointmentCard {...props} within="patient" />;

export function AppointmentsTab({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAppointments({ patientId });
  const canBook = usePatient(patientId).data?.status !== "archived";
  const book = {
    label: t("calendar.new"),
    onPress: () => navigation.navigate("AppointmentEditor", { patientId }),
  };
  return (
    <QueryState query={query}>
      {(appointments) =>
        appointments.length === 0 ? (
          <EmptyState
            icon="calendar"
            title={t(query.isUnknown ? "calendar.notLoaded" : "calendar.none")}
            action={canBook ? book : undefined}
          />
        ) : (
          <Stack>
            {canBook && <Button variant="dashed" icon="plus" {...book} />}
            <AppointmentGroups appointments={appointments} card={OwnCard} />
          </Stack>
        )
      }
    </QueryState>
  );
}
