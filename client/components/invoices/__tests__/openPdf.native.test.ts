/* global jest, test, expect */
import { queueWrite } from "@/lib/outbox";
import { printHtml } from "@/lib/print";
import { useSession } from "@/lib/session";
import { queueUpload } from "@/lib/uploads";

import { openPdf } from "../invoiceActions";

jest.mock("@/lib/print", () => ({ printHtml: jest.fn(async () => "file:///invoice.pdf") }));
jest.mock("@/lib/uploads", () => ({ queueUpload: jest.fn(async () => "/media/files/pdf") }));
jest.mock("@/lib/outbox", () => ({ queueWrite: jest.fn() }));

const snapshot = { language: "en", practice: {}, patient: { name: "Sample" } };
const invoice = {
  id: "one",
  number: "PT20270001",
  taxRate: 19,
  subtotalCents: 0,
  taxCents: 0,
  totalCents: 0,
  lines: [],
  snapshot,
};

test.each([
  ["therapist", "issued", 1],
  ["therapist", "void", 0],
  ["patient", "issued", 0],
])("a %s's phone prints an invoice that is %s, and uploads %i PDF", async (role, status, uploads) => {
  jest.clearAllMocks();
  useSession.setState({ user: { role } });
  await openPdf({ ...invoice, status });
  expect(printHtml.mock.calls[0][0].html).toContain("PT20270001");
  expect(queueUpload.mock.calls.map(([file]) => file.contentType)).toEqual(
    Array(uploads).fill("application/pdf"),
  );
  expect(queueWrite.mock.calls.map(([, { body }]) => body.pdfPath)).toEqual(
    Array(uploads).fill("/media/files/pdf"),
  );
});
