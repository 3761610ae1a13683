import type { Exercise } from "../api/exercises";
import type { Dose } from "../api/plans";
import { addDays, datesBetween, earlierOf, laterOf, weekdayOf, type CalendarDate } from "../dates";
import { stepsOf } from "../exercises/steps";
import { formats } from "../format";
import type { Language } from "../languages";
import { estimatedMinutes } from "../plans/dose";
import { doseText, frequencyText } from "../plans/doseText";
import { handoutWords } from "./handoutWords";
import { Html, markup } from "./html";
import { qrSvg } from "./qr";

const GRID_DAYS = 28;

export interface HandoutItem extends Dose {
  exercise: Pick<Exercise, "title" | "instructions" | "cue" | "mediaType">;
  /** Data addresses: start and end of a demo, or one photo. */
  pictures: string[];
}

export interface Handout {
  language: Language;
  today: CalendarDate;
  practice: { name: string; address: string; logo: string | null };
  patientName: string;
  plan: { name: string; startDate: CalendarDate; endDate: CalendarDate | null };
  items: HandoutItem[];
  /** For a patient who has not joined. */
  invite: { code: string; link: string; address: string; validUntil: CalendarDate } | null;
}

const styles = new Html(`
@page { size: A4; margin: 14mm }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 14px/1.35 system-ui, sans-serif; color: #1A1A1A; overflow-wrap: anywhere }
header { display: flex; align-items: center; gap: 16px; padding-bottom: 10px; border-bottom: 2px solid #D97706 }
header > :first-child { flex: 1 }
h1 { font-size: 24px; line-height: 1.2 } h2 { font-size: 17px }
.practice { max-width: 38%; text-align: right; font-size: 12px }
.logo { max-width: 110px; max-height: 56px }
.grey { color: #555 }
.lines { white-space: pre-line }
article, aside, tr, .grid { break-inside: avoid; page-break-inside: avoid }
article { display: flex; gap: 14px; padding: 12px 0; border-bottom: 1px solid #DDD }
article > div:first-child { flex: 1; min-width: 0 }
.number { display: inline-block; min-width: 24px; margin-right: 8px; border-radius: 6px; background: #D97706; color: #121212; text-align: center }
.dose { margin: 4px 0; font-weight: 700 }
ol { padding-left: 22px }
.cue { margin-top: 3px; font-style: italic }
.note { margin-top: 6px; padding: 5px 8px; border-left: 3px solid #D97706; background: #FDF6ED }
.pictures { display: flex; align-items: flex-start; gap: 6px; text-align: center; font-size: 11px }
.pictures img { display: block; width: 148px; height: 111px; object-fit: contain; border: 1px solid #DDD; border-radius: 8px }
.mirrored img { transform: scaleX(-1) }
aside { display: flex; align-items: center; gap: 12px; margin-top: 12px; padding: 4px 12px 4px 4px; border: 1px solid #D97706; border-radius: 8px }
aside svg { flex: none; width: 104px; height: 104px }
.code { margin-right: 8px; font: 700 24px/1.3 ui-monospace, monospace; letter-spacing: 4px }
.grid { padding-top: 16px }
table { width: 100%; margin-top: 8px; table-layout: fixed; border-collapse: collapse }
th, td { border: 1px solid #999 }
td { height: 30px }
thead th { font-size: 9px; font-weight: 400; overflow-wrap: normal }
tr > :first-child { width: 160px; padding: 2px 5px; font-size: 11px; text-align: left }
tr small { display: block; font-size: 10px; font-weight: 400 }
.monday { border-left: 2px solid #1A1A1A }
.off { background: #DDD }
`);

function exerciseMarkup(item: HandoutItem, index: number, language: Language) {
  const words = handoutWords[language];
  const { exercise, pictures, note } = item;
  const captions = pictures.length > 1 ? [words.start, words.end] : [];
  const isMirrored = item.side === "left" && exercise.mediaType === "demo";
  const figures = pictures.map(
    (picture, at) =>
      markup`<figure><img src="${picture}" alt=""><figcaption class="grey">${captions[at]}</figcaption></figure>`,
  );
  // Empty lines are dropped, so that a note cannot grow past a page by them.
  const noteText = note?.replace(/\s*\n\s*/g, "\n");
  return markup`<article><div>
<h2><span class="number">${index + 1}</span>${exercise.title}</h2>
<p class="dose">${doseText(item, language)}</p>
<ol>${stepsOf(exercise.instructions).map((step) => markup`<li>${step}</li>`)}</ol>
${exercise.cue && markup`<p class="cue grey">${exercise.cue}</p>`}
${noteText && markup`<p class="note lines"><b>${words.note}:</b> ${noteText}</p>`}
</div>${figures.length > 0 && markup`<div class="pictures ${isMirrored && "mirrored"}">${figures}</div>`}</article>`;
}

function gridMarkup({ language, today, plan, items }: Handout) {
  const [words, format] = [handoutWords[language], formats[language]];
  const first = laterOf(today, plan.startDate);
  const fullGrid = addDays(first, GRID_DAYS - 1);
  const last = earlierOf(fullGrid, plan.endDate ?? fullGrid);
  if (last < first) return null;

  const dates = datesBetween(first, last);
  const edge = (date: CalendarDate) => weekdayOf(date) === 1 && "monday";
  const boxes = (weekdays: Dose["weekdays"]) =>
    dates.map(
      (date) =>
        markup`<td class="${edge(date)} ${weekdays?.includes(weekdayOf(date)) === false && "off"}"></td>`,
    );
  const heads = dates.map(
    (date) =>
      markup`<th class="${edge(date)}">${format.weekday(weekdayOf(date)).slice(0, 2)}<br><b>${Number(date.slice(8))}</b></th>`,
  );
  const rows = items.map(
    (item, at) =>
      markup`<tr><th>${at + 1}. ${item.exercise.title}<small>${frequencyText(item, language)}</small></th>${boxes(item.weekdays)}</tr>`,
  );
  return markup`<section class="grid"><h2>${words.grid}</h2>
<p class="grey">${items.some((item) => item.weekdays) ? words.gridHint : words.gridHintPlain}</p>
<table><thead><tr><th>${format.date(first, "short")} – ${format.date(last)}</th>${heads}</tr></thead>
<tbody>${rows}<tr><th>${words.pain}</th>${boxes(null)}</tr></tbody></table></section>`;
}

function inviteMarkup({ invite, language }: Handout) {
  if (!invite) return null;
  const words = handoutWords[language];
  return markup`<aside>${qrSvg(invite.link)}<div><h2>${words.invite}</h2><p>${words.inviteHow(invite.address)}</p>
<p><span class="code">${invite.code}</span> <span class="grey">${words.validUntil(formats[language].date(invite.validUntil))}</span></p></div></aside>`;
}

export function handoutHtml(handout: Handout) {
  const { language, practice, plan, items } = handout;
  const [words, { date }] = [handoutWords[language], formats[language]];
  const period = plan.endDate
    ? `${date(plan.startDate)} – ${date(plan.endDate)}`
    : words.from(date(plan.startDate));
  return markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><title>${plan.name}</title><style>${styles}</style></head><body>
<header>
  <div><h1>${plan.name}</h1><p><b>${handout.patientName}</b></p><p class="grey">${period} · ${words.minutes(estimatedMinutes(items))}</p></div>
  <div class="practice"><b>${practice.name}</b><p class="grey lines">${practice.address}</p></div>
  ${practice.logo && markup`<img class="logo" src="${practice.logo}" alt="">`}
</header>
${inviteMarkup(handout)}
${items.map((item, index) => exerciseMarkup(item, index, language))}
${gridMarkup(handout)}
</body></html>`.text;
}
