import type { Language } from "../languages";

/** With these, every product below is an exact integer, and a total fits a 32-bit column. */
export const invoiceLimits = {
  lines: 200,
  quantity: 1000,
  unitPriceCents: 10_000_000,
  subtotalCents: 1_000_000_000,
} as const;

export interface PricedLine {
  quantity: number;
  unitPriceCents: number;
}

/** Exact for a number with at most two decimals, as quantities and rates are. */
export const hundredthsOf = (value: number) => Math.round(value * 100);

const divideHalfUp = (value: number, divisor: number) => Math.floor((value + divisor / 2) / divisor);

export const lineTotalOf = ({ quantity, unitPriceCents }: PricedLine) =>
  divideHalfUp(hundredthsOf(quantity) * unitPriceCents, 100);

/** Tax is rounded once, on the subtotal. */
export function totalsOf(lines: readonly PricedLine[], taxRate: number) {
  const subtotalCents = lines.reduce((sum, line) => sum + lineTotalOf(line), 0);
  const taxCents = divideHalfUp(subtotalCents * hundredthsOf(taxRate), 10_000);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

const plainNumber = /^(\d{0,9})(?:[.,](\d{0,2}))?$/;
const groupedNumber = /^(\d{1,3}(?:\.\d{3}){1,2}),(\d{0,2})$|^(\d{1,3}(?:,\d{3}){1,2})\.(\d{0,2})$/;

/**
 * Reads 45,50, 45.50, 1.234,56 or 1,234.56 as a count of hundredths, digit by digit. Null for anything else,
 * also for 1.234, which is a thousand to some and three decimals to others.
 */
export function parseHundredths(typed: string): number | null {
  const text = typed.replace(/[\s€%]/g, "");
  const match = /\d/.test(text) && (plainNumber.exec(text) ?? groupedNumber.exec(text));
  if (!match) return null;
  const [whole = "", fraction = ""] = match.slice(1).filter((part) => part !== undefined);
  return Number(whole.replace(/\D/g, "") + fraction.padEnd(2, "0"));
}

/** Without grouping or symbol, so that it can be typed back in. */
export function amountText(cents: number, language: Language) {
  const digits = String(cents).padStart(3, "0");
  return `${digits.slice(0, -2)}${language === "de" ? "," : "."}${digits.slice(-2)}`;
}

export function euroText(cents: number, language: Language) {
  const grouped = amountText(cents, language).replace(/\B(?=(\d{3})+[.,])/g, language === "de" ? "." : ",");
  return language === "de" ? `${grouped}\u00a0€` : `€${grouped}`;
}
