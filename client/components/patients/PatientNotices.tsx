import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { useSyncState } from "@/hooks/useSync";
import type { Patient } from "@shared/api/patients";
import { localDateAt } from "@shared/dates";

import { askToRestore, exportRecord } from "./patientActions";
import { codeExpiryOf, hasLiveCode, statusOf, type Calendar } from "./patientFacts";

interface PatientNoticesProps {
  patient: Patient;
  calendar: Calendar;
  onInvite: () => void;
}

/** What stands between this patient and the app: a pending erasure, the archive, or an open invite. */
export function PatientNotices({ patient, calendar, onInvite }: PatientNoticesProps) {
  const { t } = useTranslation();
  const isSynced = useSyncState(patient.id).state === "synced";

  if (patient.erasureAt) {
    const date = calendar.format.date(localDateAt(patient.erasureAt, calendar.timeZone), "long");
    return (
      <Notice tone="brown" icon="alert-triangle" message={t("patients.erasure", { date })}>
        <Button
          compact
          variant="secondary"
          icon="download"
          label={t("patients.exportRecord.action")}
          onPress={() => void exportRecord(patient)}
        />
      </Notice>
    );
  }
  if (patient.status === "archived") {
    return (
      <Notice tone="neutral" icon="archive" message={t("patients.archive.notice")}>
        <Button
          compact
          variant="secondary"
          icon="rotate-ccw"
          label={t("patients.restore.action")}
          onPress={() => void askToRestore(patient)}
        />
      </Notice>
    );
  }
  if (patient.status !== "invited") return null;
  const isLive = hasLiveCode(patient);
  return (
    <Card flush>
      <Row
        icon="send"
        title={isLive ? t("patients.invite.code", { code: patient.inviteCode }) : t("patients.invite.title")}
        facts={
          isLive
            ? t("patients.invite.validUntil", { date: codeExpiryOf(patient, calendar, "long") })
            : isSynced
              ? statusOf(patient).label
              : t("patients.invite.waiting")
        }
        onPress={onInvite}
      />
    </Card>
  );
}
