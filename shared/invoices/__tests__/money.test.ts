import fc from "fast-check";
import { expect, test } from "vitest";
import { amountText, euroText, invoiceLimits, lineTotalOf, parseHundredths, totalsOf } from "../money";

const line = (quantity, unitPriceCents) => ({ quantity, unitPriceCents });

test.each([
  ["45,50", 4550],
  ["45.50", 4550],
  ["1.234,56", 123456],
  ["1,234.56", 123456],
  ["1 234,5 €", 123450],
  ["1,5", 150],
  [",5", 50],
  ["45,", 4500],
  ["19 %", 1900],
  ["0", 0],
  ["1.15", 115],
])("%s is read as %i hundredths", (typed, expected) => expect(parseHundredths(typed)).toBe(expected));

test.each(["", ",", "1.234", "1,234", "4,5,6", "-5", "1e3", "12.34,56", "abc"])("%j is refused", (typed) =>
  expect(parseHundredths(typed)).toBeNull(),
);

test.each([
  ["2 × 45.00", [line(2, 4500)], 9000, 1710, 10710],
  ["half a cent of tax", [line(1, 4250)], 4250, 808, 5058],
  ["half a cent in a line", [line(1.5, 3333)], 5000, 950, 5950],
  ["tax taken once, not per line", Array(3).fill(line(1, 2750)), 8250, 1568, 9818],
])("%s at 19 percent", (_, lines, subtotalCents, taxCents, totalCents) =>
  expect(totalsOf(lines, 19)).toEqual({ subtotalCents, taxCents, totalCents }),
);

test("amounts are written as each language expects", () => {
  expect([5, 123456789].map((cents) => euroText(cents, "en"))).toEqual(["€0.05", "€1,234,567.89"]);
  expect(euroText(123456, "de")).toBe("1.234,56\u00a0€");
});

const seeded = { seed: 8, numRuns: 2000 };
const upTo = (max) => fc.oneof(fc.nat(Math.min(max, 5000)), fc.nat(max));
const halfUp = (top, bottom) => top / bottom + ((top % bottom) * 2n >= bottom ? 1n : 0n);

test("totals agree with exact arithmetic up to the limits", () => {
  const lines = fc.array(fc.tuple(upTo(invoiceLimits.quantity * 100), upTo(invoiceLimits.unitPriceCents)));
  const property = fc.property(lines, fc.nat(2500), (pairs, basisPoints) => {
    const priced = pairs.map(([hundredths, cents]) => line(hundredths / 100, cents));
    const exact = pairs.map(([hundredths, cents]) => halfUp(BigInt(hundredths) * BigInt(cents), 100n));
    const subtotal = exact.reduce((sum, cents) => sum + cents, 0n);
    const tax = halfUp(subtotal * BigInt(basisPoints), 10_000n);
    expect(priced.map(lineTotalOf)).toEqual(exact.map(Number));
    expect(Object.values(totalsOf(priced, basisPoints / 100))).toEqual(
      [subtotal, tax, subtotal + tax].map(Number),
    );
  });
  fc.assert(property, seeded);
});

test("whatever amount is shown can be typed back in", () => {
  const property = fc.property(
    upTo(invoiceLimits.subtotalCents),
    fc.constantFrom("en", "de"),
    (cents, language) => {
      expect(parseHundredths(amountText(cents, language))).toBe(cents);
      expect(parseHundredths(euroText(cents, language))).toBe(cents);
    },
  );
  fc.assert(property, seeded);
});
