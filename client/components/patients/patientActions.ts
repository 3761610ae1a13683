import { Linking } from "react-native";

import { currentDateIn } from "@/hooks/useLocalDate";
import { archivePatient, fetchPatientRecord, restorePatient } from "@/hooks/usePatients";
import { errorText } from "@/lib/errorText";
import { i18n } from "@/lib/i18n";
import { confirm, toast } from "@/lib/overlays";
import { saveFile } from "@/lib/saveFile";
import type { Patient } from "@shared/api/patients";

export const showError = (error: unknown) => toast.error(errorText(error));

const openLink = (url: string) =>
  void Linking.openURL(url).catch(() => toast.error(i18n.t("patients.noApp")));

// "+49 (0) 171" is dialled without the zero.
export const call = (phone: string) => openLink(`tel:${phone.replace("(0)", "").replace(/[^\d+]/g, "")}`);

export const writeMail = (email: string) =>
  openLink(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`);

function ask(action: "archive" | "restore" | "exportRecord", { name }: Patient) {
  return confirm({
    title: i18n.t(`patients.${action}.title`, { name }),
    message: i18n.t(`patients.${action}.message`),
    confirmLabel: i18n.t(`patients.${action}.action`),
  });
}

export async function askToArchive(patient: Patient) {
  if (!(await ask("archive", patient))) return;
  await archivePatient(patient).then(() => toast.success(i18n.t("patients.archive.done")), showError);
}

export async function askToRestore(patient: Patient) {
  if (!(await ask("restore", patient))) return;
  await restorePatient(patient).then(() => toast.success(i18n.t("patients.restore.done")), showError);
}

export async function exportRecord({ id, name }: Patient) {
  try {
    const content = JSON.stringify(await fetchPatientRecord(id), null, 2);
    await saveFile({ name: `${name}-${currentDateIn()}.json`, mimeType: "application/json", content });
  } catch (error) {
    showError(error);
  }
}

export async function askToExport(patient: Patient) {
  if (await ask("exportRecord", patient)) await exportRecord(patient);
}
