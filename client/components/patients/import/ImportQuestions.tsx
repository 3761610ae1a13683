import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import type { ImportOptions, ImportPreview } from "@shared/api/patientImport";

import { ImportColumns } from "./ImportColumns";

interface ImportQuestionsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** How the file was read, and the ways to correct that. */
export function ImportQuestions({ preview, options, onChange }: ImportQuestionsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dateQuestion, sheets, skippedLines } = preview;
  const question = t("patients.import.dateQuestion", { value: dateQuestion?.value });
  return (
    <>
      {dateQuestion && (
        <Notice icon="help-circle" message={question}>
          <SegmentedControl
            label={question}
            options={(["dayFirst", "monthFirst"] as const).map((value) => ({
              value,
              label: format.date(dateQuestion[value], "long"),
            }))}
            value={options.dateOrder}
            onChange={(dateOrder) => onChange({ ...options, dateOrder })}
          />
        </Notice>
      )}
      {sheets.length > 1 && (
        <Field label={t("patients.import.sheet")}>
          <ChipRow wrap label={t("patients.import.sheet")}>
            {sheets.map((sheet) => (
              <Chip
                key={sheet}
                label={sheet}
                selected={sheet === preview.sheet}
                onPress={() => onChange({ sheet })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <ImportColumns
        key={preview.sheet}
        columns={preview.columns}
        onChange={(columns) => onChange({ ...options, columns })}
      />
      {skippedLines.length > 0 && (
        <Text variant="detail" color="secondary">
          {t("patients.import.skippedLines", { lines: skippedLines.map(({ text }) => text).join(" · ") })}
        </Text>
      )}
    </>
  );
}
