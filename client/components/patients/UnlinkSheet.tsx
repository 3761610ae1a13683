import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useAction } from "@/hooks/useAction";
import { unlinkPatient } from "@/hooks/usePatients";
import type { Patient } from "@shared/api/patients";

const answers = ["same", "other"] as const;

interface UnlinkSheetProps {
  patient: Patient;
  onClose: () => void;
  onUnlinked: () => void;
}

export function UnlinkSheet({ patient, onClose, onUnlinked }: UnlinkSheetProps) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<(typeof answers)[number] | null>(null);
  const unlinking = useAction(() => unlinkPatient(patient.id, answer === "same").then(onUnlinked));
  const question = t("patients.unlink.question", { name: patient.name });
  return (
    <Sheet
      title={t("patients.unlink.action")}
      onClose={onClose}
      footer={
        <Button
          variant={answer === "other" ? "danger" : "primary"}
          label={t("patients.unlink.confirm")}
          disabled={!answer}
          loading={unlinking.isRunning}
          onPress={unlinking.run}
        />
      }
    >
      <Text variant="row">{t("patients.unlink.message", { email: patient.accountEmail })}</Text>
      <Field label={question}>
        <SegmentedControl
          label={question}
          options={answers.map((value) => ({ value, label: t(`patients.unlink.${value}`) }))}
          value={answer}
          onChange={setAnswer}
        />
      </Field>
      {answer && (
        <Notice
          icon={answer === "other" ? "alert-triangle" : "info"}
          message={t(`patients.unlink.${answer}Result`)}
        />
      )}
      {unlinking.problem && <Notice tone="error" message={unlinking.problem} />}
    </Sheet>
  );
}
