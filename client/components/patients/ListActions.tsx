import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { currentDateIn } from "@/hooks/useLocalDate";
import { errorText } from "@/lib/errorText";
import { currentLanguage, i18n } from "@/lib/i18n";
import { showMenu, toast } from "@/lib/overlays";
import { saveFile } from "@/lib/saveFile";
import { createUserStore } from "@/lib/userStore";
import { navigationRef } from "@/navigation/navigationRef";
import type { Patient } from "@shared/api/patients";
import { patientSorts, type PatientSort } from "@shared/patients/listView";

export const usePatientSort = createUserStore<{ sort: PatientSort }>("patientSort", { sort: "name" });

async function exportList(patients: readonly Patient[]) {
  try {
    const { patientsAsCsv } = await import("@shared/patients/listCsv");
    const name = `${i18n.t("patients.title")}-${currentDateIn()}.csv`;
    await saveFile({ name, mimeType: "text/csv", content: patientsAsCsv(patients, currentLanguage()) });
  } catch (error) {
    toast.error(errorText(error));
  }
}

export function ListActions({ all, shown }: { all: readonly Patient[]; shown: readonly Patient[] }) {
  const { t } = useTranslation();
  const { sort } = usePatientSort();

  const chooseSort = () =>
    showMenu({
      title: t("patients.sort.label"),
      items: patientSorts.map((choice) => ({
        label: t(`patients.sort.${choice}`),
        icon: choice === sort ? "check-circle" : "circle",
        hint: choice === sort ? t("patients.sort.current") : undefined,
        onPress: () => usePatientSort.setState({ sort: choice }),
      })),
    });

  const chooseTransfer = () =>
    showMenu({
      title: t("patients.transfer"),
      items: [
        {
          label: t("patients.import.title"),
          hint: t("patients.import.formats"),
          icon: "upload",
          onPress: () => navigationRef.navigate("PatientImport"),
        },
        all.length > 0 && {
          label: t("patients.export.all"),
          hint: t("patients.count", { count: all.length }),
          icon: "download",
          onPress: () => void exportList(all),
        },
        shown.length > 0 &&
          shown.length < all.length && {
            label: t("patients.export.shown"),
            hint: t("patients.count", { count: shown.length }),
            icon: "filter",
            onPress: () => void exportList(shown),
          },
      ],
    });

  return (
    <>
      {all.length > 0 && <IconButton icon="sliders" label={t("patients.sort.label")} onPress={chooseSort} />}
      <IconButton icon="more-vertical" label={t("patients.transfer")} onPress={chooseTransfer} />
    </>
  );
}
