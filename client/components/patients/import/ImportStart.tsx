import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import type { ImportSource } from "@/hooks/usePatientImport";
import { ApiError } from "@/lib/apiError";
import { pickFile } from "@/lib/pickFile";
import { limits } from "@shared/limits";

interface ImportStartProps {
  isBusy: boolean;
  onChosen: (source: ImportSource) => void;
  onError: (error: unknown) => void;
}

export function ImportStart({ isBusy, onChosen, onError }: ImportStartProps) {
  const { t } = useTranslation();
  const [pasted, setPasted] = useState("");

  async function chooseFile() {
    const file = await pickFile(limits.importBytes);
    if (!file) return;
    if (!file.bytes) throw new ApiError("import_too_large");
    onChosen({ name: file.name, bytes: file.bytes });
  }

  // The byte order mark leaves no doubt about the encoding.
  const readPasted = () =>
    onChosen({ name: t("patients.import.pasted"), bytes: new TextEncoder().encode(`\ufeff${pasted}`) });

  return (
    <>
      <Card>
        <Text variant="section" heading={2}>
          {t("patients.import.fromFile")}
        </Text>
        <Text variant="row" color="secondary">
          {t("patients.import.fileHint")}
        </Text>
        <Button
          icon="upload"
          label={t("patients.import.choose")}
          disabled={isBusy}
          onPress={() => void chooseFile().catch(onError)}
        />
      </Card>
      <Card>
        <Text variant="section" heading={2}>
          {t("patients.import.fromSheet")}
        </Text>
        <TextField
          label={t("patients.import.pasted")}
          hideLabel
          hint={t("patients.import.pasteHint")}
          multiline
          numberOfLines={5}
          autoCorrect={false}
          autoCapitalize="none"
          value={pasted}
          onChangeText={setPasted}
        />
        <Button
          variant="secondary"
          label={t("patients.import.check")}
          disabled={isBusy || !pasted.trim()}
          onPress={readPasted}
        />
      </Card>
      <Text variant="detail" color="secondary" center>
        {t("patients.import.limits")}
      </Text>
    </>
  );
}
