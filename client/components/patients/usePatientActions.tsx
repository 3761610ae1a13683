import { useCallback, useState } from "react";

import { usePatient } from "@/hooks/usePatients";
import { i18n } from "@/lib/i18n";
import type { MenuItems } from "@/lib/overlays";
import { navigationRef } from "@/navigation/navigationRef";
import type { Patient } from "@shared/api/patients";

import { DeleteSheet } from "./DeleteSheet";
import { InviteSheet } from "./InviteSheet";
import { askToArchive, askToExport, askToRestore, call } from "./patientActions";
import { UnlinkSheet } from "./UnlinkSheet";

interface OpenSheet {
  kind: "invite" | "unlink" | "delete";
  patientId: string;
}

/** A patient's menu, and the sheets that it opens, for the caller to render. */
export function usePatientActions(onDeleted: (patientId: string) => void) {
  const [open, setOpen] = useState<OpenSheet | null>(null);
  const patient = usePatient(open?.patientId).data;

  const menuOf = useCallback((patient: Patient): MenuItems => {
    const { id: patientId, status, phone, userId } = patient;
    const show = (kind: OpenSheet["kind"]) => () => setOpen({ kind, patientId });
    return [
      phone !== null && {
        label: i18n.t("patients.call"),
        hint: phone,
        icon: "phone",
        onPress: () => call(phone),
      },
      {
        label: i18n.t("patients.edit"),
        icon: "edit-2",
        onPress: () => navigationRef.navigate("PatientForm", { patientId }),
      },
      status === "invited" && {
        label: i18n.t("patients.invite.title"),
        icon: "send",
        onPress: show("invite"),
      },
      userId !== null && { label: i18n.t("patients.unlink.action"), icon: "user-x", onPress: show("unlink") },
      {
        label: i18n.t("patients.exportRecord.action"),
        icon: "download",
        onPress: () => void askToExport(patient),
      },
      status === "archived"
        ? {
            label: i18n.t("patients.restore.action"),
            icon: "rotate-ccw",
            onPress: () => void askToRestore(patient),
          }
        : {
            label: i18n.t("patients.archive.action"),
            icon: "archive",
            onPress: () => void askToArchive(patient),
          },
      { label: i18n.t("common.delete"), icon: "trash-2", danger: true, onPress: show("delete") },
    ];
  }, []);

  const close = () => setOpen(null);
  const showInvite = (patientId: string) => setOpen({ kind: "invite", patientId });
  const sheets = patient && (
    <>
      {open?.kind === "invite" && <InviteSheet patient={patient} onClose={close} />}
      {open?.kind === "unlink" && (
        <UnlinkSheet
          patient={patient}
          onClose={close}
          onUnlinked={() => (patient.status === "archived" ? close() : showInvite(patient.id))}
        />
      )}
      {open?.kind === "delete" && (
        <DeleteSheet patient={patient} onClose={close} onDeleted={() => onDeleted(patient.id)} />
      )}
    </>
  );
  return { menuOf, showInvite, sheets };
}
