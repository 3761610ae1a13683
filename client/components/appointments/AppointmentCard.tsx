import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Text } from "@/components/Text";
import type { Appointment } from "@shared/api/appointments";
import { isOpen } from "@shared/appointments/rules";

import { stepsOf, takeStep } from "./appointmentActions";
import { StatusTag } from "./StatusTag";
import { useAppointmentTimes } from "./useAppointmentTimes";

interface AppointmentCardProps {
  appointment: Appointment;
  /** What the surrounding list says already. */
  within?: "day" | "patient";
}

/** For the therapist. A request carries its two answers. */
export function AppointmentCard({ appointment, within }: AppointmentCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hours, dayAndHours } = useAppointmentTimes(appointment);
  const { id, patientName, status, type, location, requestNote } = appointment;
  const isRequest = status === "requested";
  const answers = (["declined", "scheduled"] as const).map((step) => (
    <Button
      key={step}
      compact
      variant={step === "scheduled" ? "primary" : "secondary"}
      label={t(`calendar.step.${step}`)}
      style={{ flex: 1 }}
      onPress={() => takeStep(appointment, step)}
    />
  ));
  return (
    <SyncStatus recordId={id}>
      <ListCard
        testID="appointment"
        title={within === "patient" ? dayAndHours : patientName}
        titleEnd={status !== "scheduled" && <StatusTag status={status} />}
        facts={[within !== "patient" && (within ? hours : dayAndHours), type, location]}
        edge={isOpen(status) ? "accent" : "divider"}
        onPress={() => navigation.navigate("AppointmentEditor", { appointmentId: id })}
        menu={
          status === "scheduled"
            ? () => stepsOf(appointment, (step) => takeStep(appointment, step))
            : undefined
        }
        footer={isRequest && <Stack row>{answers}</Stack>}
      >
        {isRequest && requestNote ? (
          <Text variant="row" numberOfLines={3}>
            {requestNote}
          </Text>
        ) : null}
      </ListCard>
    </SyncStatus>
  );
}
