import type { Invoice, InvoiceSnapshot } from "../api/invoices";
import { formats } from "../format";
import { euroText } from "../invoices/money";
import type { Language } from "../languages";
import { Html, markup } from "./html";

// The words are here rather than in the app's locales: an invoice keeps the language it was issued in.
const words = {
  en: {
    invoice: "Invoice",
    void: "Void: this invoice was taken back and is not to be paid.",
    billedTo: "Billed to",
    number: "Invoice number",
    issued: "Invoice date",
    due: "Due date",
    taxId: "Tax ID",
    head: ["Service date", "Description", "Quantity", "Unit price", "Amount"],
    subtotal: "Subtotal (net)",
    tax: "VAT",
    total: "Total",
    exempt: "Exempt from VAT: medical care (Article 132(1)(c) of Directive 2006/112/EC).",
    pay: (date: string) => `Please pay by ${date}, quoting the invoice number.`,
  },
  de: {
    invoice: "Rechnung",
    void: "Storniert: Diese Rechnung wurde zurückgenommen und ist nicht zu zahlen.",
    billedTo: "Rechnung an",
    number: "Rechnungsnummer",
    issued: "Rechnungsdatum",
    due: "Fällig am",
    taxId: "Steuernummer / USt-IdNr.",
    head: ["Leistungsdatum", "Leistung", "Menge", "Einzelpreis", "Betrag"],
    subtotal: "Zwischensumme (netto)",
    tax: "Umsatzsteuer",
    total: "Gesamtbetrag",
    exempt: "Umsatzsteuerfreie Heilbehandlung (Artikel 132 Abs. 1 Buchst. c der Richtlinie 2006/112/EG).",
    pay: (date: string) => `Bitte zahlen Sie bis zum ${date} unter Angabe der Rechnungsnummer.`,
  },
} satisfies Record<Language, unknown>;

const styles = new Html(`
@page { size: A4; margin: 18mm 18mm 20mm; @bottom-right { content: counter(page) " / " counter(pages); font: 10px system-ui, sans-serif; color: #555 } }
* { box-sizing: border-box; margin: 0 }
body { font: 12px/1.45 system-ui, sans-serif; color: #1A1A1A; overflow-wrap: anywhere }
p { white-space: pre-line }
header, .parties { display: flex; justify-content: space-between; align-items: flex-start; gap: 32px }
header { padding-bottom: 16px; border-bottom: 2px solid #D97706 }
header img { max-width: 180px; max-height: 72px }
h1 { margin: 28px 0 8px; font-size: 22px } h2 { font-size: 16px }
.grey, th { color: #555 }
.void { margin-bottom: 8px; padding: 8px 12px; border: 2px solid #B3261E; color: #B3261E; font-weight: 700 }
.parties { margin-top: 28px }
table { border-collapse: collapse }
th { font-weight: 400; text-align: left }
th, td { padding: 2px 0 2px 16px; vertical-align: top; white-space: nowrap }
td, .lines th { text-align: right; font-variant-numeric: tabular-nums }
tr, footer { break-inside: avoid }
.lines { width: 100% }
.lines th, .lines td { padding-block: 6px; border-bottom: 1px solid #DDD }
.lines tr > :nth-child(1) { padding-left: 0; text-align: left }
.lines tr > :nth-child(2) { width: 100%; text-align: left; white-space: normal }
.totals { margin: 12px 0 24px auto }
.totals tr:last-child > * { padding-top: 6px; color: #1A1A1A; font-size: 14px; font-weight: 700 }
footer p { margin-top: 6px }
`);

const pairs = (rows: (string | null)[][]) =>
  rows.map(([label, value]) => markup`<tr><th>${label}</th><td>${value}</td></tr>`);

/** Made from what was frozen at issue alone. `logo` is a data address. */
export function invoiceHtml(
  invoice: Invoice & { snapshot: InvoiceSnapshot },
  readerLanguage: Language,
  logo?: string | null,
) {
  const { practice, patient } = invoice.snapshot;
  const language = invoice.snapshot.language ?? readerLanguage;
  const own = words[language];
  const format = formats[language];
  const euro = (cents: number) => euroText(cents, language);
  const date = (value: string | null) => (value ? format.date(value, "numeric") : "");
  const title = `${own.invoice} ${invoice.number}`;
  const isVoid = invoice.status === "void";
  const lines = invoice.lines.map((line) => {
    const amounts = [format.number(line.quantity), euro(line.unitPriceCents), euro(line.totalCents)];
    const cells = [date(line.serviceDate), line.description, ...amounts];
    return markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  });
  const facts = pairs([
    [own.number, invoice.number],
    [own.issued, date(invoice.issueDate)],
    [own.due, date(invoice.dueDate)],
  ]);
  const totals = pairs([
    [own.subtotal, euro(invoice.subtotalCents)],
    [`${own.tax} ${format.number(invoice.taxRate)} %`, euro(invoice.taxCents)],
    [own.total, euro(invoice.totalCents)],
  ]);

  return markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><title>${title}</title><style>${styles}</style></head><body>
<header>
  <div><h2>${practice.name}</h2><p>${practice.address}</p>${practice.taxId && markup`<p class="grey">${own.taxId}: ${practice.taxId}</p>`}</div>
  ${logo && markup`<img alt="" src="${logo}">`}
</header>
<section class="parties">
  <div><p class="grey">${own.billedTo}</p><p><b>${patient.name}</b></p><p>${patient.address}</p></div>
  <table>${facts}</table>
</section>
<h1>${title}</h1>
${isVoid && markup`<p class="void">${own.void}</p>`}
<table class="lines"><thead><tr>${own.head.map((cell) => markup`<th>${cell}</th>`)}</tr></thead><tbody>${lines}</tbody></table>
<footer>
  <table class="totals">${totals}</table>
  ${invoice.taxRate === 0 && markup`<p>${practice.taxExemptionNote || own.exempt}</p>`}
  ${!isVoid && markup`<p>${own.pay(date(invoice.dueDate))}</p><p>${practice.paymentDetails}</p>`}
</footer>
</body></html>`.text;
}
