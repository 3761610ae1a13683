import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppointmentsTab } from "@/components/appointments/AppointmentsTab";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { InvoicesTab } from "@/components/invoices/InvoicesTab";
import { PageTabs } from "@/components/PageTabs";
import { PlansTab } from "@/components/plans/PlansTab";
import { ProgressTab } from "@/components/progress/ProgressTab";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { VideosTab } from "@/components/videos/VideosTab";
import { space } from "@/constants/theme";
import { prefetchLogbook } from "@/hooks/useCompletions";
import { usePatient } from "@/hooks/usePatients";
import { showMenu } from "@/lib/overlays";
import { navigationRef } from "@/navigation/navigationRef";
import type { PatientDetailTab } from "@/navigation/types";
import { ageOn } from "@shared/patients/birthDate";

import { statusOf } from "./patientFacts";
import { PatientNotices } from "./PatientNotices";
import { PatientSummary } from "./PatientSummary";
import { usePatientActions } from "./usePatientActions";
import { usePracticeCalendar } from "./usePracticeCalendar";

const tabContents = {
  plans: PlansTab,
  progress: ProgressTab,
  videos: VideosTab,
  appointments: AppointmentsTab,
  invoices: InvoicesTab,
};
const tabNames = Object.keys(tabContents) as PatientDetailTab[];

interface PatientDetailProps {
  patientId: string;
  tab: PatientDetailTab | undefined;
  onTabChange: (tab: PatientDetailTab) => void;
  onDeleted: (patientId: string) => void;
}

/** A screen of its own on a phone, and the pane beside the list when wide. */
export function PatientDetail({ patientId, tab, onTabChange, onDeleted }: PatientDetailProps) {
  const { t } = useTranslation();
  const query = usePatient(patientId);
  const calendar = usePracticeCalendar();
  const { menuOf, showInvite, sheets } = usePatientActions(onDeleted);
  const patient = query.data;
  useEffect(() => void prefetchLogbook(patientId), [patientId]);

  if (!patient) {
    return (
      <Screen title={t("patients.one")}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { name, birthDate } = patient;
  const openTab = tabNames.find((known) => known === tab) ?? "plans";
  const Content = tabContents[openTab];
  const tabs = tabNames.map((value) => ({
    value,
    label: t(`patients.tabs.${value}`),
    badge: value === "videos" ? patient.waitingVideos : 0,
  }));
  return (
    <Screen
      title={name}
      facts={[
        statusOf(patient).label,
        birthDate && calendar.format.date(birthDate, "numeric"),
        birthDate && t("patients.age", { count: ageOn(birthDate, calendar.today) }),
      ]}
      actions={
        <>
          <IconButton
            icon="edit-2"
            label={t("patients.edit")}
            onPress={() => navigationRef.navigate("PatientForm", { patientId })}
          />
          <IconButton
            icon="more-vertical"
            label={t("patients.moreActions")}
            onPress={() => showMenu({ title: name, items: menuOf(patient) })}
          />
        </>
      }
    >
      <SyncStatus recordId={patientId} />
      <PatientNotices patient={patient} calendar={calendar} onInvite={() => showInvite(patientId)} />
      <Card style={styles.summary}>
        <PatientSummary patient={patient} calendar={calendar} />
        <PageTabs label={t("patients.record")} tabs={tabs} value={openTab} onChange={onTabChange} />
      </Card>
      <Content patientId={patientId} />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.md, gap: space.sm, overflow: "hidden" },
});
