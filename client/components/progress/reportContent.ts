import type { TFunction } from "i18next";

import { exerciseTotals, type Period } from "@shared/adherence/breakdown";
import { drawPain, drawWeeks } from "@shared/adherence/chartShapes";
import type { Format } from "@shared/format";
import { REPORT_CHART_WIDTH, REPORT_EXERCISES, type ProgressReport } from "@shared/print/progressReport";

import type { PatientRecord } from "./patientRecord";

export interface ReportInput {
  record: PatientRecord;
  period: Period;
  changeDates: readonly string[];
  practice: ProgressReport["practice"];
  /** For the referring doctor, who also gets the diagnosis note. */
  withDiagnosis: boolean;
}

const joined = (parts: (string | false | null)[]) => parts.filter(Boolean).join(" · ");

export function reportContent(input: ReportInput, t: TFunction, format: Format): ProgressReport {
  const { period, changeDates } = input;
  const { patient, progress, ledger, logs, titleOf } = input.record;
  const frame = { period, changeDates, format, width: REPORT_CHART_WIDTH };
  const totals = exerciseTotals(ledger, logs, period);
  const hasWeeks = period.weeks.some((week) => week.adherence !== null);
  const [firstPain, lastPain] = [period.pain[0], period.pain.at(-1)];
  const left = totals.length - REPORT_EXERCISES;

  return {
    language: format.language,
    title: t("progress.report.title"),
    period: t("progress.report.period", { from: format.date(period.from), to: format.date(period.to) }),
    practice: input.practice,
    patient: {
      name: patient.name,
      facts: joined([
        patient.birthDate && t("progress.report.born", { date: format.date(patient.birthDate, "numeric") }),
        input.withDiagnosis &&
          patient.diagnosisNote &&
          `${t("progress.report.diagnosis")}: ${patient.diagnosisNote}`,
      ]),
    },
    figures: [
      progress.adherence === null
        ? {
            label: t("progress.figure.title"),
            value: "–",
            detail: t(`progress.noFigure.${progress.noFigureReason ?? "no_plan"}`),
          }
        : {
            label: t("progress.figure.title"),
            value: t("progress.percent", { value: progress.adherence }),
            detail: joined([
              t("progress.ofTarget", { done: progress.done, target: format.number(progress.target) }),
              progress.justStarted && t("progress.justStarted"),
              progress.noDataSince &&
                t("progress.noDataSince", { date: format.date(progress.noDataSince, "short") }),
            ]),
          },
      { label: t("progress.figure.run"), value: String(progress.weeksOnTarget) },
      {
        label: t("progress.report.painCourse"),
        value: firstPain && lastPain ? `${firstPain.score} → ${lastPain.score}` : "–",
      },
    ],
    charts: [
      {
        title: t("progress.chart.weeks"),
        legend: t(hasWeeks ? "progress.report.weeksLegend" : "progress.chart.noWeeks"),
        drawing: hasWeeks ? drawWeeks(frame) : null,
      },
      {
        title: t("progress.chart.pain"),
        legend: t(lastPain ? "progress.chart.painScale" : "progress.chart.noPain"),
        drawing: lastPain ? drawPain(frame) : null,
      },
    ],
    table: {
      head: (["exercise", "perWeek", "done", "skips", "pain"] as const).map((key) =>
        t(`progress.report.${key}`),
      ),
      rows: totals
        .slice(0, REPORT_EXERCISES)
        .map(({ exerciseId, current, done, target, skipped, pain }) => [
          titleOf(exerciseId),
          String(current?.item.perWeek ?? "–"),
          t("progress.ofTarget", { done, target }),
          String(skipped),
          pain ? `${pain.last} / ${pain.highest}` : "–",
        ]),
      more: left > 0 ? t("progress.report.more", { count: left }) : undefined,
    },
    method: t("progress.report.method"),
  };
}
