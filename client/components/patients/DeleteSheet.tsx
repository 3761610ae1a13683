import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useAction } from "@/hooks/useAction";
import { useFormat } from "@/hooks/useFormat";
import { erasePatient } from "@/hooks/usePatients";
import { toast } from "@/lib/overlays";
import type { Patient } from "@shared/api/patients";
import { spellingsOf, wordsOf } from "@shared/search/fold";

import { exportRecord } from "./patientActions";

const comparable = (name: string) =>
  spellingsOf(name).map((spelling) => wordsOf(spelling).join(" ") || spelling.trim());

/** Case and accents do not matter, since the keyboard may have no Ø. */
const isNameOf = ({ name }: Patient, typed: string) =>
  comparable(typed).some((spelling) => comparable(name).includes(spelling));

interface DeleteSheetProps {
  patient: Patient;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteSheet({ patient, onClose, onDeleted }: DeleteSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState("");
  const { name, birthDate } = patient;
  const exporting = useAction(() => exportRecord(patient));
  const erasing = useAction(async () => {
    await erasePatient(patient.id);
    onClose();
    onDeleted();
    toast.success(t("patients.delete.done"));
  });

  return (
    <Sheet
      title={t("patients.delete.title", { name })}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="trash-2"
          label={t("patients.delete.action")}
          disabled={!isNameOf(patient, typed)}
          loading={erasing.isRunning}
          onPress={erasing.run}
        />
      }
    >
      <Text variant="label">
        {birthDate ? t("patients.born", { date: format.date(birthDate, "long") }) : t("patients.noBirthDate")}
      </Text>
      <Text variant="row">{t("patients.delete.message")}</Text>
      <Notice message={t("patients.delete.keep")}>
        <Button
          compact
          variant="secondary"
          icon="download"
          label={t("patients.exportRecord.action")}
          loading={exporting.isRunning}
          onPress={exporting.run}
        />
      </Notice>
      <TextField
        label={t("patients.delete.typeName")}
        hint={name}
        value={typed}
        onChangeText={setTyped}
        autoComplete="off"
        autoCorrect={false}
      />
      {erasing.problem && <Notice tone="error" message={erasing.problem} />}
    </Sheet>
  );
}
