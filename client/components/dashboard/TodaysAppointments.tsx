import { useTranslation } from "react-i18next";

import { PagedCard } from "@/components/PagedCard";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import { useTodaysAppointments } from "@/hooks/useAppointments";
import { useFormat } from "@/hooks/useFormat";
import type { Patient } from "@shared/api/patients";

import { AdherenceFigure } from "./AdherenceFigure";
import { openPatient } from "./PatientLists";

export function TodaysAppointments({ patientsById }: { patientsById: Map<string, Patient> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, isUnknown, timeZone } = useTodaysAppointments();
  if (!data) return null;
  return (
    <PagedCard
      testID="todays-appointments"
      title={t("dashboard.appointments.title")}
      emptyText={isUnknown ? undefined : t("dashboard.appointments.none")}
      items={data}
      first={12}
      renderRow={({ id, patientId, patientName, start, type, location, status }) => {
        const { adherence, noFigureReason, justStarted, noDataSince } = patientsById.get(patientId) ?? {};
        const isOver = status === "completed";
        return (
          <Row
            key={id}
            divider
            leading={
              <Text variant="cardTitle" color={isOver ? "secondary" : "accentText"} style={{ minWidth: 48 }}>
                {format.time(start, timeZone)}
              </Text>
            }
            title={patientName}
            facts={[
              isOver && t("dashboard.appointments.completed"),
              type,
              location,
              noFigureReason && t(`progress.noFigure.${noFigureReason}`),
              justStarted && t("progress.justStarted"),
              noDataSince && t("progress.noDataSince", { date: format.date(noDataSince, "short") }),
            ]}
            trailing={<AdherenceFigure adherence={adherence} />}
            onPress={() => openPatient(patientId, noFigureReason === "no_plan" ? "plans" : "progress")}
          />
        );
      }}
    />
  );
}
