import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { SectionTitle } from "@/components/SectionTitle";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";

const LINES_AT_A_TIME = 60;

interface ChartCardProps {
  title: string;
  /** Shown in place of the chart when it has nothing to draw. */
  emptyText: string | false;
  /** The chart's figures as pairs of label and value, newest first. */
  numbers: () => [string, string][];
  children: ReactNode;
}

/** A chart with its title, and its numbers as text one tap away. */
export function ChartCard({ title, emptyText, numbers, children }: ChartCardProps) {
  const { t } = useTranslation();
  const [shownLines, setShownLines] = useState(0);
  const lines = shownLines > 0 ? numbers() : [];
  const showMore = () => setShownLines(shownLines + LINES_AT_A_TIME);
  const label = t("progress.chart.numbersOf", { title });

  return (
    <Card>
      <SectionTitle
        title={title}
        action={
          !emptyText && (
            <IconButton
              icon="list"
              color="secondary"
              label={label}
              onPress={showMore}
              large
              style={{ margin: -12 }}
            />
          )
        }
      />
      {emptyText ? <Text color="secondary">{emptyText}</Text> : children}
      <Sheet visible={shownLines > 0} title={title} onClose={() => setShownLines(0)}>
        {lines.slice(0, shownLines).map(([name, value]) => (
          <Stack key={name} row wrap gap="xs" style={{ justifyContent: "space-between" }}>
            <Text variant="row">{name}</Text>
            <Text variant="label">{value}</Text>
          </Stack>
        ))}
        {lines.length > shownLines && (
          <Button variant="plain" label={t("common.showMore")} onPress={showMore} />
        )}
      </Sheet>
    </Card>
  );
}
