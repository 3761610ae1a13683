import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Field, useFieldStyles } from "@/components/Field";
import { Icon } from "@/components/Icon";
import { PatientChoice } from "@/components/plans/PatientChoice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { space } from "@/constants/theme";
import { usePatient } from "@/hooks/usePatients";

interface PatientFieldProps {
  value: string;
  onChange: (patientId: string) => void;
  error?: string;
  withArchived?: boolean;
}

export function PatientField({ value, onChange, error, withArchived }: PatientFieldProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [isChoosing, setChoosing] = useState(false);
  const name = usePatient(value).data?.name;
  const label = t("calendar.patient");
  const shown = name ?? t("calendar.choosePatient");
  return (
    <Field label={label} error={error && "choose"}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        style={[styles.box, Boolean(error) && styles.invalid, { paddingHorizontal: space.md }]}
        onPress={() => setChoosing(true)}
      >
        <Text color={name ? "text" : "secondary"} style={{ flex: 1 }}>
          {shown}
        </Text>
        <Icon name="chevron-down" color="secondary" />
      </Touchable>
      <Sheet fill visible={isChoosing} title={t("calendar.choosePatient")} onClose={() => setChoosing(false)}>
        <PatientChoice
          withArchived={withArchived}
          onChoose={({ id }) => {
            onChange(id);
            setChoosing(false);
          }}
        />
      </Sheet>
    </Field>
  );
}
