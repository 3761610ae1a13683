import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Stack } from "@/components/Stack";
import { joinFacts, Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { navigationRef } from "@/navigation/navigationRef";
import { isLow } from "@shared/adherence/figure";
import type { Patient } from "@shared/api/patients";

import { call, writeMail } from "./patientActions";
import { activityFactsOf, nextAppointmentOf, type Calendar } from "./patientFacts";
import { WeekStrip } from "./WeekStrip";

function Details({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const fields = ["phone", "email", "address", "insuranceNote", "accountEmail"] as const;
  return (
    <View style={styles.details}>
      {fields.map((field) => (
        <View key={field} style={styles.detail}>
          <Text variant="detail" color="secondary">
            {t(`patients.fields.${field}`)}
          </Text>
          <Text variant="row" selectable>
            {patient[field] ?? "–"}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PatientSummary({ patient, calendar }: { patient: Patient; calendar: Calendar }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { id: patientId, diagnosisNote, adherence, phone, unreadMessages } = patient;
  const email = patient.email ?? patient.accountEmail;
  const next = nextAppointmentOf(patient, calendar);
  const contact = { compact: true, variant: "secondary", style: styles.contact } as const;

  return (
    <Stack>
      <Stack row gap="xs" style={styles.top}>
        <Stack grow gap="xs">
          <Text
            color={diagnosisNote ? "text" : "secondary"}
            numberOfLines={isOpen ? undefined : 3}
            selectable
          >
            {diagnosisNote || t("patients.noDiagnosis")}
          </Text>
          {adherence !== null && (
            <Stack row wrap gap="sm">
              <Text variant="cardTitle" color={isLow(adherence) ? "error" : "text"}>
                {t("progress.percent", { value: adherence })}
              </Text>
              <WeekStrip days={patient.strip} />
            </Stack>
          )}
          <Text variant="detail" color="secondary">
            {joinFacts(activityFactsOf(patient, calendar))}
          </Text>
          {next && (
            <Text variant="detail" color="secondary">
              {t("patients.nextAppointment", { when: next })}
            </Text>
          )}
        </Stack>
        <IconButton
          icon={isOpen ? "chevron-up" : "chevron-down"}
          color="secondary"
          label={t("patients.details")}
          aria-expanded={isOpen}
          style={styles.toggle}
          onPress={() => setOpen(!isOpen)}
        />
      </Stack>
      {isOpen && <Details patient={patient} />}
      <Stack row wrap gap="sm">
        {phone && <Button {...contact} icon="phone" label={t("patients.call")} onPress={() => call(phone)} />}
        {email && (
          <Button {...contact} icon="mail" label={t("patients.mail")} onPress={() => writeMail(email)} />
        )}
        <Button
          {...contact}
          icon="message-circle"
          variant={unreadMessages > 0 ? "primary" : "secondary"}
          label={unreadMessages > 0 ? `${t("patients.chat")} (${unreadMessages})` : t("patients.chat")}
          onPress={() => navigationRef.navigate("Chat", { patientId })}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  toggle: { marginTop: -space.sm, marginRight: -space.sm },
  details: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  contact: { flexGrow: 1 },
});
