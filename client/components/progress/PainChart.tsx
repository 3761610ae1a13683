import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { drawPain } from "@shared/adherence/chartShapes";

import { Chart } from "./Chart";
import { ChartCard } from "./ChartCard";
import { noChangeDates, type ChartProps } from "./WeeklyChart";

export function PainChart({ period, changeDates = noChangeDates, title }: ChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const draw = useCallback(
    (width: number) => drawPain({ period, width, format, changeDates }),
    [period, format, changeDates],
  );

  const [first, last] = [period.pain[0], period.pain.at(-1)];
  const course =
    first &&
    last &&
    (first === last
      ? `${format.date(first.localDate)}: ${first.score}`
      : t("progress.chart.painSummary", {
          first: first.score,
          firstDate: format.date(first.localDate),
          last: last.score,
          lastDate: format.date(last.localDate),
        }));

  return (
    <ChartCard
      title={title ?? t("progress.chart.pain")}
      emptyText={!course && t("progress.chart.noPain")}
      numbers={() =>
        period.pain
          .map(({ localDate, score }): [string, string] => [
            format.date(localDate, "weekdayYear"),
            String(score),
          ])
          .reverse()
      }
    >
      <Chart label={t("progress.chart.painScale")} draw={draw} />
      <Text variant="detail" color="secondary">
        {`${t("progress.chart.painScale")}\n${course}`}
      </Text>
    </ChartCard>
  );
}
