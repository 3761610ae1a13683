import { CHART_FONT_SIZE, type Drawing, type Ink } from "../adherence/chartShapes";
import type { Language } from "../languages";
import { Html, markup } from "./html";

export const REPORT_CHART_WIDTH = 680;
/** With more, the page would overflow. */
export const REPORT_EXERCISES = 10;

/** Everything on the page, already in the reader's language. */
export interface ProgressReport {
  language: Language;
  title: string;
  period: string;
  practice: { name: string; address: string };
  patient: { name: string; facts: string };
  figures: { label: string; value: string; detail?: string }[];
  charts: { title: string; legend: string; drawing: Drawing | null }[];
  table: { head: string[]; rows: string[][]; more?: string };
  method: string;
}

const inks: Record<Ink, string> = {
  accent: "#D97706",
  track: "#EEEEEE",
  pain: "#2471A4",
  mark: "#8E44AD",
  label: "#555555",
  value: "#1A1A1A",
};

// Typed text is cut to a fixed number of lines, so that the report is one page whatever it says.
const styles = new Html(`
@page { size: A4; margin: 14mm }
* { box-sizing: border-box; margin: 0 }
body { font: 12px/1.35 system-ui, sans-serif; color: #1A1A1A; overflow-wrap: anywhere }
header { display: flex; justify-content: space-between; gap: 24px; padding-bottom: 8px; border-bottom: 2px solid #D97706 }
h1 { font-size: 22px } h2 { font-size: 13px }
.practice { max-width: 50%; text-align: right }
.grey { color: #555 }
.line { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
.lines { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden }
section, table, footer { margin-top: 12px }
.name { font-size: 16px }
.figures { display: flex; gap: 8px }
.figures div { flex: 1; padding: 6px 10px; border: 1px solid #DDD; border-radius: 8px }
.figures b { font-size: 18px }
.caption { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; margin-bottom: 4px }
.caption p, footer { font-size: 10px }
svg { display: block; width: 100% }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
th, td { padding: 2px 0 2px 8px; border-bottom: 1px solid #DDD; text-align: right }
th { font-size: 10px; vertical-align: bottom }
th:first-child, td:first-child { width: 44%; padding-left: 0; text-align: left }
`);

function svgOf({ width, height, paths, labels }: Drawing) {
  const shapes = paths.map(({ d, ink, strokeWidth, dashed }) =>
    strokeWidth
      ? markup`<path d="${d}" fill="none" stroke="${inks[ink]}" stroke-width="${strokeWidth}" stroke-linejoin="round" stroke-dasharray="${dashed ? "3 4" : "none"}"/>`
      : markup`<path d="${d}" fill="${inks[ink]}"/>`,
  );
  const texts = labels.map(
    ({ x, y, text, ink, anchor }) =>
      markup`<text x="${x}" y="${y}" fill="${inks[ink]}" text-anchor="${anchor}">${text}</text>`,
  );
  return markup`<svg viewBox="0 0 ${width} ${height}" font-size="${CHART_FONT_SIZE}">${shapes}${texts}</svg>`;
}

export function progressReportHtml(report: ProgressReport) {
  const { practice, patient, table } = report;
  const figures = report.figures.map(
    ({ label, value, detail }) =>
      markup`<div><p class="grey">${label}</p><b>${value}</b> <span class="grey">${detail}</span></div>`,
  );
  const charts = report.charts.map(
    ({ title, legend, drawing }) =>
      markup`<section><div class="caption"><h2>${title}</h2><p class="grey">${legend}</p></div>${drawing && svgOf(drawing)}</section>`,
  );
  const rows = table.rows.map(
    (row) => markup`<tr>${row.map((cell) => markup`<td class="line">${cell}</td>`)}</tr>`,
  );

  return markup`<!doctype html>
<html lang="${report.language}"><head><meta charset="utf-8"><title>${report.title}</title><style>${styles}</style></head><body>
<header>
  <div><h1>${report.title}</h1><p class="grey">${report.period}</p></div>
  <div class="practice"><p class="line"><b>${practice.name}</b></p><p class="grey lines">${practice.address.replace(/\s*\n\s*/g, ", ")}</p></div>
</header>
<section><h2 class="name line">${patient.name}</h2><p class="lines">${patient.facts}</p></section>
<section class="figures">${figures}</section>
${charts}
${rows.length > 0 && markup`<table><tr>${table.head.map((cell) => markup`<th>${cell}</th>`)}</tr>${rows}</table>`}
<p class="grey">${table.more}</p>
<footer class="grey">${report.method}</footer>
</body></html>`.text;
}
