import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { joinFacts, Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { i18n } from "@/lib/i18n";
import type { MenuItems } from "@/lib/overlays";
import { isLow } from "@shared/adherence/figure";
import type { Patient } from "@shared/api/patients";

import {
  activityFactsOf,
  codeExpiryOf,
  hasLiveCode,
  identityOf,
  nextAppointmentOf,
  statusOf,
  type Calendar,
} from "./patientFacts";
import { WeekStrip } from "./WeekStrip";

function Mark({ icon, count, label }: { icon: IconName; count: number; label: string }) {
  return (
    <View role="img" accessible aria-label={label} style={styles.mark}>
      <Icon name={icon} size={16} color="accentText" />
      <Text variant="tag" color="accentText">
        {count}
      </Text>
    </View>
  );
}

interface PatientRowProps {
  patient: Patient;
  calendar: Calendar;
  selected: boolean;
  onOpen: (patient: Patient) => void;
  menuOf: (patient: Patient) => MenuItems;
}

export const PatientRow = memo(function PatientRow({
  patient,
  calendar,
  selected,
  onOpen,
  menuOf,
}: PatientRowProps) {
  const { adherence, unreadMessages, waitingVideos, inviteCode } = patient;
  const showsCode = hasLiveCode(patient) && adherence === null;
  const news = showsCode
    ? i18n.t("patients.row.code", { code: inviteCode, date: codeExpiryOf(patient, calendar, "short") })
    : joinFacts(activityFactsOf(patient, calendar));
  return (
    <SyncStatus recordId={patient.id}>
      <ListCard
        testID="patient-row"
        title={patient.name}
        titleEnd={
          <>
            {unreadMessages > 0 && (
              <Mark
                icon="message-circle"
                count={unreadMessages}
                label={i18n.t("patients.row.unread", { count: unreadMessages })}
              />
            )}
            {waitingVideos > 0 && (
              <Mark
                icon="video"
                count={waitingVideos}
                label={i18n.t("patients.row.videos", { count: waitingVideos })}
              />
            )}
            {adherence !== null && (
              <Text variant="cardTitle" color={isLow(adherence) ? "error" : "text"}>
                {i18n.t("progress.percent", { value: adherence })}
              </Text>
            )}
          </>
        }
        facts={[
          statusOf(patient).label,
          identityOf(patient, calendar.format),
          nextAppointmentOf(patient, calendar),
        ]}
        edge={patient.status === "active" || adherence !== null ? "accent" : "divider"}
        selected={selected}
        onPress={() => onOpen(patient)}
        menu={() => menuOf(patient)}
      >
        <View style={styles.line}>
          {adherence !== null && <WeekStrip days={patient.strip} />}
          <Text variant="detail" color="secondary" style={styles.news}>
            {news}
          </Text>
        </View>
      </ListCard>
    </SyncStatus>
  );
});

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  news: { flex: 1 },
});
