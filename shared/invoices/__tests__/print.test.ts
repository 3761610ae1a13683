import { expect, test } from "vitest";
import { invoiceHtml } from "../../print/invoice";

const practice = {
  name: "Praxis",
  address: "Weg 1",
  taxId: "DE1",
  paymentDetails: "IBAN DE00",
  taxExemptionNote: "",
};
const invoice = {
  number: "PT20270001",
  status: "issued",
  issueDate: "2027-03-10",
  dueDate: "2027-03-24",
  taxRate: 19,
  subtotalCents: 9000,
  taxCents: 1710,
  totalCents: 10710,
  lines: [
    {
      description: "<b>Massage</b>",
      quantity: 2,
      unitPriceCents: 4500,
      totalCents: 9000,
      serviceDate: "2027-03-01",
    },
  ],
  snapshot: { language: "de", practice, patient: { name: "Zoë Bélair", address: "Gasse 2" } },
};

test("an invoice carries what the EU asks for, in the language it was issued in", () => {
  const html = invoiceHtml(invoice, "en");
  const needed =
    "Rechnung PT20270001|Weg 1|DE1|Zoë Bélair|Gasse 2|10.03.2027|01.03.2027|45,00|90,00|19 %|17,10|107,10|IBAN";
  expect(needed.split("|").filter((text) => !html.includes(text))).toEqual([]);
  expect(html).not.toContain("<b>Massage");
  expect(html).not.toContain("2006/112");
});

test("at 0 percent it names the exemption, in the practice's words if it has any", () => {
  const exempt = { ...invoice, taxRate: 0 };
  expect(invoiceHtml(exempt, "en")).toContain("2006/112");
  const snapshot = { ...invoice.snapshot, practice: { ...practice, taxExemptionNote: "§ 4 Nr. 14 UStG" } };
  expect(invoiceHtml({ ...exempt, snapshot }, "en")).toContain("§ 4 Nr. 14 UStG");
});

test("a void invoice says so and asks for no payment", () => {
  const html = invoiceHtml({ ...invoice, status: "void" }, "en");
  expect(html).toContain("Storniert");
  expect(html).not.toContain("IBAN");
});
