import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import type { Period } from "@shared/adherence/breakdown";
import { drawWeeks } from "@shared/adherence/chartShapes";
import type { Week } from "@shared/api/progress";

import { Chart } from "./Chart";
import { ChartCard } from "./ChartCard";
import { ChartSymbol, Legend } from "./Legend";

const SPOKEN_WEEKS = 4;
export const noChangeDates: string[] = [];

export interface ChartProps {
  period: Period;
  /** The days on which the plan changed. */
  changeDates?: readonly string[];
  title?: string;
}

export function WeeklyChart({ period, changeDates = noChangeDates, title }: ChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const draw = useCallback(
    (width: number) => drawWeeks({ period, width, format, changeDates }),
    [period, format, changeDates],
  );

  function describe({ start, adherence, done, target, partial }: Week): [string, string] {
    const name = t("progress.chart.weekOf", { date: format.date(start) });
    if (adherence === null) return [name, t("progress.chart.gap")];
    const sum = t("progress.ofTarget", { done, target: format.number(target) });
    return [
      partial ? `${name} (${t("progress.chart.partial")})` : name,
      `${sum} · ${t("progress.percent", { value: adherence })}`,
    ];
  }
  const numbers = (count: number) => period.weeks.slice(-count).reverse().map(describe);
  const symbol = (kind: "partial" | "onTarget" | "planChange") => ({
    symbol: <ChartSymbol kind={kind} />,
    label: t(`progress.chart.${kind}`),
  });

  return (
    <ChartCard
      title={title ?? t("progress.chart.weeks")}
      emptyText={period.weeks.every((week) => week.adherence === null) && t("progress.chart.noWeeks")}
      numbers={() => numbers(period.weeks.length)}
    >
      <Chart
        label={numbers(SPOKEN_WEEKS)
          .map((pair) => pair.join(": "))
          .join(". ")}
        draw={draw}
      />
      <Legend
        entries={[
          symbol("onTarget"),
          symbol("partial"),
          changeDates.some((date) => date >= period.from && date <= period.to) && symbol("planChange"),
        ]}
      />
    </ChartCard>
  );
}
