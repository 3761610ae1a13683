import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { List } from "@/components/List";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { space } from "@/constants/theme";
import type { ImportOptions, ImportPreview, ImportRow } from "@shared/api/patientImport";

import { ImportQuestions } from "./ImportQuestions";
import { ImportRowCard } from "./ImportRowCard";

const views = {
  all: () => true,
  problems: (row) => row.problems.length > 0,
  duplicates: (row) => row.duplicate !== null,
} satisfies Record<string, (row: ImportRow) => boolean>;
type ViewName = keyof typeof views;

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  options: ImportOptions;
  isBusy: boolean;
  /** Progress or the last error. */
  status: ReactNode;
  onOptionsChange: (options: ImportOptions) => void;
  onImport: (rows: ImportRow[]) => void;
  onBack: () => void;
}

export function ImportReview({
  fileName,
  preview,
  options,
  isBusy,
  status,
  onOptionsChange,
  onImport,
  onBack,
}: ImportReviewProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<ViewName>("all");
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const { rows, sheet } = preview;
  const keyOf = ({ line }: ImportRow) => `${sheet} ${line}`;
  const isChosen = (row: ImportRow) => row.importable && !leftOut.includes(keyOf(row));
  const toggle = (row: ImportRow) =>
    setLeftOut(isChosen(row) ? [...leftOut, keyOf(row)] : leftOut.filter((key) => key !== keyOf(row)));
  const chosen = rows.filter(isChosen);
  const byView = useMemo(
    () => ({ all: rows, problems: rows.filter(views.problems), duplicates: rows.filter(views.duplicates) }),
    [rows],
  );
  const isUndecided = preview.dateQuestion !== null && !options.dateOrder;
  const label = isUndecided
    ? t("patients.import.answerFirst")
    : chosen.length > 0
      ? t("patients.import.submit", { count: chosen.length })
      : t("patients.import.nobodyNew");

  return (
    <Screen
      title={t("patients.import.review")}
      facts={[fileName, t("patients.import.rows", { count: rows.length })]}
      back={onBack}
      scroll={false}
      footer={
        <>
          {status}
          <Button
            label={label}
            disabled={isUndecided || chosen.length === 0}
            loading={isBusy}
            onPress={() => onImport(chosen)}
          />
        </>
      }
    >
      <List
        data={byView[view]}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <ImportRowCard row={item} isChosen={isChosen(item)} onToggle={() => toggle(item)} />
        )}
        ListHeaderComponent={
          <Stack style={styles.head}>
            <ImportQuestions preview={preview} options={options} onChange={onOptionsChange} />
            <ChipRow label={t("patients.filter.label")}>
              {(Object.keys(views) as ViewName[]).map((name) => (
                <Chip
                  key={name}
                  label={t(`patients.import.views.${name}`)}
                  count={byView[name].length}
                  selected={name === view}
                  onPress={() => setView(name)}
                />
              ))}
            </ChipRow>
          </Stack>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { marginBottom: space.sm } });
