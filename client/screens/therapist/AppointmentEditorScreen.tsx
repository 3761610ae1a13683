import { useTranslation } from "react-i18next";

import { AppointmentForm } from "@/components/appointments/AppointmentForm";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { useAppointment } from "@/hooks/useAppointments";
import type { ScreenProps } from "@/navigation/types";

function SavedAppointment({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useAppointment(id);
  if (query.data) return <AppointmentForm appointment={query.data} />;
  return (
    <Screen title={t("calendar.appointment")} width="form">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

export default function AppointmentEditorScreen({ route: { params } }: ScreenProps<"AppointmentEditor">) {
  const id = params?.appointmentId;
  return id ? <SavedAppointment key={id} id={id} /> : <AppointmentForm preset={params} />;
}
