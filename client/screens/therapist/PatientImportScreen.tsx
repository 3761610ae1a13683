import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { ImportReview } from "@/components/patients/import/ImportReview";
import { ImportStart } from "@/components/patients/import/ImportStart";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { usePatientImport } from "@/hooks/usePatientImport";
import { ApiError } from "@/lib/apiError";
import { errorText } from "@/lib/errorText";
import { toast } from "@/lib/overlays";
import { openTab } from "@/navigation/navigationRef";
import type { ImportRow } from "@shared/api/patientImport";

/** The rest of the bar stands for the server's part. */
const SENDING_SHARE = 0.8;

function Status({ progress, error }: { progress: number | null; error: unknown }) {
  const { t } = useTranslation();
  if (error) {
    const line = error instanceof ApiError ? error.fields?.line : undefined;
    return (
      <Notice
        tone="error"
        message={line ? `${t("patients.import.line", { line })}: ${errorText(error)}` : errorText(error)}
      />
    );
  }
  if (progress === null) return null;
  const label = t(progress < 1 ? "patients.import.sending" : "patients.import.working");
  return (
    <Stack gap="xs">
      <Text variant="detail" color="secondary" aria-live="polite">
        {label}
      </Text>
      <ProgressBar value={progress * SENDING_SHARE} label={label} />
    </Stack>
  );
}

export default function PatientImportScreen() {
  const { t } = useTranslation();
  const { previewed, progress, error, setError, read, save, reset } = usePatientImport();
  const status = <Status progress={progress} error={error} />;
  const isBusy = progress !== null;

  async function importRows(rows: ImportRow[]) {
    const result = await save(rows);
    if (!result) return;
    toast.success(t("patients.import.done", { count: result.added }));
    openTab("Patients");
  }

  if (!previewed) {
    return (
      <Screen title={t("patients.import.title")} width="form">
        {status}
        <ImportStart isBusy={isBusy} onChosen={(source) => void read(source)} onError={setError} />
      </Screen>
    );
  }
  const { source, preview, options } = previewed;
  return (
    <ImportReview
      fileName={source.name}
      {...{ preview, options, isBusy, status }}
      onOptionsChange={(changed) => void read(source, changed)}
      onImport={(rows) => void importRows(rows)}
      onBack={reset}
    />
  );
}
