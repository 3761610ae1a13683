import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Checkbox } from "@/components/Checkbox";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Tag } from "@/components/Tag";
import { size, space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { ImportRow } from "@shared/api/patientImport";

interface ImportRowCardProps {
  row: ImportRow;
  isChosen: boolean;
  onToggle: () => void;
}

export function ImportRowCard({ row, isChosen, onToggle }: ImportRowCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { line, name, birthDate, duplicate, problems } = row;
  const place = t("patients.import.line", { line });
  return (
    <Card flush testID="import-row">
      <Row
        title={name || place}
        facts={[
          birthDate && format.date(birthDate, "medium"),
          row.phone,
          row.email,
          row.address?.replace(/\n/g, ", "),
          row.diagnosisNote.slice(0, 80),
          row.insuranceNote?.slice(0, 80),
          name && problems.length > 0 && place,
        ]}
        control={
          row.importable ? (
            <Checkbox
              hideLabel
              label={t("patients.import.include", { name })}
              checked={isChosen}
              onChange={onToggle}
            />
          ) : (
            <View style={styles.leftOut}>
              <Icon name="minus-circle" color="secondary" />
            </View>
          )
        }
      >
        {(duplicate || problems.length > 0) && (
          <View style={styles.tags}>
            {duplicate && (
              <Tag
                icon="users"
                tone={duplicate.likeness === "same" ? "neutral" : "blue"}
                label={t(
                  `patients.import.${duplicate.likeness}.${duplicate.patientId ? "patient" : "line"}`,
                  { name: duplicate.name, line: duplicate.line },
                )}
              />
            )}
            {problems.map(({ code, value }, index) => (
              <Tag
                key={index}
                icon="alert-triangle"
                tone={name ? "brown" : "error"}
                label={t(`patients.import.problems.${code}`, { value })}
              />
            ))}
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { gap: space.xs, marginTop: space.xs },
  leftOut: { width: size.field, alignItems: "center" },
});
