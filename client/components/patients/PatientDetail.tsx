import { useTranslation } from "react-i18next";

import { AppointmentsTab } from "@/components/appointments/AppointmentsTab";
import { InvoicesTab } from "@/components/invoices/InvoicesTab";
import { PageTabs } from "@/components/PageTabs";
import { PlansTab } from "@/components/plans/PlansTab";
import { ProgressTab } from "@/components/progress/ProgressTab";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { VideosTab } from "@/components/videos/VideosTab";
import { usePatient } from "@/hooks/usePatients";
import type { PatientDetailTab } from "@/navigation/types";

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
}

export function PatientDetail({ patientId, tab, onTabChange }: PatientDetailProps) {
  const { t } = useTranslation();
  const patient = usePatient(patientId);
  const openTab = tabNames.find((name) => name === tab) ?? "plans";
  const Content = tabContents[openTab];
  const tabs = tabNames.map((value) => ({ value, label: t(`patients.tabs.${value}`) }));
  return (
    <Screen
      title={patient.data?.name ?? t("patients.one")}
      toolbar={<PageTabs label={t("patients.record")} tabs={tabs} value={openTab} onChange={onTabChange} />}
    >
      <QueryState query={patient}>{() => <Content key={patientId} patientId={patientId} />}</QueryState>
    </Screen>
  );
}
