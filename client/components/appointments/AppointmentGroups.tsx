import { useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { SectionTitle } from "@/components/SectionTitle";
import { Text } from "@/components/Text";
import type { Appointment } from "@shared/api/appointments";
import { endOf } from "@shared/appointments/rules";

const PAST_PER_TAP = 10;

interface AppointmentGroupsProps {
  /** Earliest first. */
  appointments: Appointment[];
  card: ComponentType<{ appointment: Appointment }>;
}

/** One patient's appointments: what is coming, and then the past, latest first. */
export function AppointmentGroups({ appointments, card: Card }: AppointmentGroupsProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAST_PER_TAP);
  const now = new Date().toISOString();
  const upcoming = appointments.filter((entry) => endOf(entry) > now);
  const past = appointments.filter((entry) => endOf(entry) <= now).reverse();
  const cardOf = (entry: Appointment) => <Card key={entry.id} appointment={entry} />;
  return (
    <>
      <SectionTitle title={t("calendar.upcoming")} />
      {upcoming.map(cardOf)}
      {upcoming.length === 0 && <Text color="secondary">{t("calendar.noneUpcoming")}</Text>}
      {past.length > 0 && <SectionTitle title={t("calendar.past")} />}
      {past.slice(0, shown).map(cardOf)}
      {past.length > shown && (
        <Button
          compact
          variant="plain"
          label={t("common.showMore")}
          onPress={() => setShown(shown + PAST_PER_TAP)}
        />
      )}
    </>
  );
}
