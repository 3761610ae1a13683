import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Chip, ChipRow } from "@/components/Chip";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import type { ImportPreview } from "@shared/api/patientImport";
import { importFields, type ImportField } from "@shared/patients/importVocabulary";

interface ImportColumnsProps {
  columns: ImportPreview["columns"];
  onChange: (fields: ImportField[]) => void;
}

/** Other fields can gather several columns. */
const fromOneColumn: ImportField[] = ["name", "firstName", "lastName", "birthDate"];

export function ImportColumns({ columns, onChange }: ImportColumnsProps) {
  const { t } = useTranslation();
  const used = columns.filter(({ field, examples }) => field !== "ignore" && examples.length > 0);
  const unused = columns.filter(({ field, examples }) => field === "ignore" && examples.length > 0);
  const needsLook = used.length === 0 || used.some(({ guessed }) => guessed);
  const [isOpen, setOpen] = useState(needsLook);
  const [editedAt, setEditedAt] = useState<number | null>(null);
  const titleOf = (index: number) =>
    columns[index]?.header || t("patients.import.column", { number: index + 1 });

  function assign(chosen: ImportField) {
    const isTaken = (field: ImportField) => field === chosen && fromOneColumn.includes(field);
    onChange(
      columns.map(({ field }, index) => (index === editedAt ? chosen : isTaken(field) ? "ignore" : field)),
    );
    setEditedAt(null);
  }

  return (
    <Card flush>
      <Row
        icon="columns"
        title={t("patients.import.columns")}
        facts={[
          isOpen
            ? t("patients.import.columnsHint")
            : [...new Set(used.map(({ field }) => t(`patients.fields.${field}`)))].join(", "),
          !isOpen && unused.length > 0 && t("patients.import.unused", { count: unused.length }),
        ]}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        columns.map(
          ({ field, examples, guessed }, index) =>
            examples.length > 0 && (
              <Row
                key={index}
                divider
                title={titleOf(index)}
                trailing={
                  <Tag
                    label={t(`patients.fields.${field}`)}
                    tone={field === "ignore" ? "neutral" : "accent"}
                    icon={guessed ? "help-circle" : undefined}
                  />
                }
                onPress={() => setEditedAt(index)}
              >
                <Text variant="detail" color="secondary" numberOfLines={1}>
                  {examples.join(" · ")}
                </Text>
              </Row>
            ),
        )}
      {editedAt !== null && (
        <Sheet title={titleOf(editedAt)} onClose={() => setEditedAt(null)}>
          <Text variant="row" color="secondary" numberOfLines={3}>
            {columns[editedAt]?.examples.join(" · ")}
          </Text>
          <ChipRow wrap label={t("patients.import.holds")}>
            {importFields.map((field) => (
              <Chip
                key={field}
                label={t(`patients.fields.${field}`)}
                selected={field === columns[editedAt]?.field}
                onPress={() => assign(field)}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </Card>
  );
}
