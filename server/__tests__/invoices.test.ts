import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import { readLedger } from "@server/services/ledger";
import { samplePractice } from "./support/apiClient";
import { databases } from "./support/databases";
import {
  attachPdf,
  book,
  draftInvoice,
  issuedInvoice,
  on,
  sampleLine,
  samplePdf,
  treat,
} from "./support/office";
import { standInForEach } from "./support/standInForEach";

describe.each(databases)("invoices on %s", (database) => {
  const server = standInForEach({ database, now: "2027-03-10T09:00:00Z" });
  let therapist, patient;
  beforeEach(async () => {
    therapist = await server.newTherapist();
    patient = await server.newPatient(therapist, { name: "Zoë Bélair", address: "Mustergasse 2" });
  });
  const download = (path) => fetch(server.url + path);
  const setNext = (nextInvoiceNumber) => ["PUT /practice/invoice-number", { body: { nextInvoiceNumber } }];

  test("an issue gives the next number once, and only then does the patient see the invoice", async () => {
    const draft = await draftInvoice(therapist, patient, { taxRate: undefined });
    expect(draft).toMatchObject({
      number: null,
      taxRate: 19,
      subtotalCents: 9000,
      taxCents: 1710,
      totalCents: 10710,
    });
    expect(await patient.call("GET /invoices")).toEqual([]);
    expect(await patient.refusal("GET /invoices/:id", on(draft))).toBe("404 not_found");

    const issued = await therapist.call("POST /invoices/:id/issue", on(draft));
    expect(issued).toMatchObject({
      number: "PT20270001",
      issueDate: "2027-03-10",
      dueDate: "2027-03-24",
      lines: [{ serviceDate: "2027-03-10" }],
    });
    expect(await therapist.call("POST /invoices/:id/issue", on(draft))).toEqual(issued);
    expect(await patient.call("GET /invoices")).toEqual([issued]);
    expect(await patient.call("GET /notifications")).toMatchObject([
      { kind: "invoice_issued", subjectId: draft.id },
    ]);
    expect(await (await server.newPatient(therapist)).call("GET /invoices")).toEqual([]);
  });

  test("40 racing issues give numbers with no gap or repeat", async () => {
    const drafts = await Promise.all(Array.from({ length: 40 }, () => draftInvoice(therapist, patient)));
    const issued = await Promise.all(
      drafts.map((draft) => therapist.call("POST /invoices/:id/issue", on(draft))),
    );
    expect(issued.map(({ number }) => number).sort()).toEqual(
      drafts.map((_, index) => `PT${20270001 + index}`),
    );
    expect(Math.max(...(await readLedger(server.store)).map(({ nextNumber }) => nextNumber))).toBe(41);
    expect(await therapist.call("GET /invoices/outstanding")).toEqual({ count: 40, totalCents: 40 * 10710 });
    expect(await therapist.call("GET /invoices", { query: { limit: 2 } })).toMatchObject([
      { number: "PT20270040" },
      { number: "PT20270039" },
    ]);
  });

  test("the sequence can be moved forward only, and restarts with the practice's new year", async () => {
    await therapist.call(...setNext(214));
    expect((await issuedInvoice(therapist, patient)).number).toBe("PT20270214");
    expect(await therapist.refusal(...setNext(214))).toBe("422 number_used");
    server.clock.set("2027-12-31T23:10:00Z");
    await therapist.signInAgain();
    const next = await issuedInvoice(therapist, patient, { dueDate: "2027-12-01" });
    expect(next).toMatchObject({ number: "PT20280001", issueDate: "2028-01-01", dueDate: "2028-01-01" });
  });

  test("each state allows only its own steps, and repeating the last is harmless", async () => {
    const steps = {
      edit: (invoice) => therapist.request("PUT /invoices/:id", on(invoice, { lines: [sampleLine] })),
      delete: (invoice) => therapist.request("DELETE /invoices/:id", on(invoice)),
      issue: (invoice) => therapist.request("POST /invoices/:id/issue", on(invoice)),
      pay: (invoice) => therapist.request("POST /invoices/:id/pay", on(invoice)),
      void: (invoice) => therapist.request("POST /invoices/:id/void", on(invoice)),
    };
    const allowed = { draft: [], issued: [], paid: [], void: [] };
    const paths = { draft: [], issued: ["issue"], paid: ["issue", "pay"], void: ["issue", "void"] };
    for (const [status, path] of Object.entries(paths)) {
      for (const [name, step] of Object.entries(steps)) {
        const invoice = await draftInvoice(therapist, patient);
        for (const earlier of path) await steps[earlier](invoice);
        const answer = await step(invoice);
        if (answer.ok) allowed[status].push(name);
        else expect(answer.status).toBe(422);
      }
    }
    expect(allowed).toEqual({
      draft: ["edit", "delete", "issue"],
      issued: ["issue", "pay", "void"],
      paid: ["pay"],
      void: ["void"],
    });
  });

  test("an empty, overlong or too precise invoice is refused", async () => {
    const empty = await draftInvoice(therapist, patient, { lines: [] });
    expect(await therapist.refusal("POST /invoices/:id/issue", on(empty))).toBe("422 invoice_empty");
    for (const more of [
      { quantity: 1.005 },
      { quantity: 0 },
      { unitPriceCents: 45.5 },
      { quantity: 1000, unitPriceCents: 1e7 },
    ])
      expect(
        await therapist.refusal("PUT /invoices/:id", on(empty, { lines: [{ ...sampleLine, ...more }] })),
      ).toBe("400 invalid_request");
  });

  test("a completed appointment is billed once, and suggests the last price for its type", async () => {
    const visit = (day, type) => treat(therapist, patient, `2027-03-0${day}T23:30:00Z`, { type });
    const [first, second, third] = [
      await visit(1, "Massage"),
      await visit(2, "Massage"),
      await visit(3, "Heat"),
    ];
    const linesFor = ({ id }) => ({ lines: [{ ...sampleLine, appointmentId: id }] });
    const unbilled = () => therapist.call("GET /patients/:id/unbilled", on(patient));
    const bill = (entry, { id } = patient) =>
      therapist.refusal("POST /invoices", { body: { patientId: id, ...linesFor(entry) } });

    const draft = await draftInvoice(therapist, patient, linesFor(first));
    expect((await therapist.call("PUT /invoices/:id", on(draft, linesFor(first)))).lines[0].serviceDate).toBe(
      "2027-03-02",
    );
    expect(await unbilled()).toMatchObject([
      { appointmentId: second.id, unitPriceCents: 4500 },
      { appointmentId: third.id, unitPriceCents: null },
    ]);
    expect(await bill(first)).toBe("422 not_billable");
    expect(await bill(await book(therapist, patient, "2027-03-20T10:00:00Z"))).toBe("422 not_billable");
    expect(await bill(second, await server.newPatient(therapist))).toBe("404 not_found");
    await therapist.call("POST /invoices/:id/issue", on(draft));
    await therapist.call("POST /invoices/:id/void", on(draft));
    expect(await unbilled()).toHaveLength(3);
    await draftInvoice(therapist, patient, linesFor(first));
  });

  test("an issued invoice reads the same after the practice and patient are edited or erased", async () => {
    const logo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
      .png()
      .toBuffer();
    const logoPath = (await therapist.upload(logo, "image/png")).mediaPath;
    await therapist.call("PUT /practice", { body: { ...samplePractice, logoPath } });
    const issued = await attachPdf(therapist, await issuedInvoice(therapist, patient));
    await draftInvoice(therapist, patient);

    await therapist.call("PUT /practice", {
      body: { ...samplePractice, name: "Other", invoicePrefix: "X", logoPath: null },
    });
    await therapist.call("PATCH /patients/:id", on(patient, { name: "Other", address: "Elsewhere" }));
    expect(await therapist.call("GET /invoices/:id", on(issued))).toEqual(issued);
    await therapist.call("DELETE /patients/:id", on(patient));
    expect(await therapist.call("GET /invoices")).toEqual([{ ...issued, patientId: null }]);
    expect([(await download(issued.logoPath)).status, (await download(issued.pdfPath)).status]).toEqual([
      200, 200,
    ]);
    expect((await therapist.call("POST /invoices/:id/pay", on(issued))).patientName).toBe("Zoë Bélair");
  });

  test("the first PDF stays and reaches the patient; a PDF is good for nothing else", async () => {
    const issued = await issuedInvoice(therapist, patient);
    await attachPdf(therapist, issued);
    await attachPdf(therapist, issued, Buffer.from("%PDF-another"));
    const file = await download((await patient.call("GET /invoices/:id", on(issued))).pdfPath);
    expect(file.headers.get("Content-Disposition")).toBe("attachment");
    expect(Buffer.from(await file.arrayBuffer())).toEqual(samplePdf);

    await expect(therapist.upload(Buffer.from("<html>"), "application/pdf")).rejects.toThrow(
      "unsupported_media",
    );
    await expect(patient.upload(samplePdf, "application/pdf")).rejects.toThrow("unsupported_media");
    const logoPath = (await therapist.upload(samplePdf, "application/pdf")).mediaPath;
    expect(await therapist.refusal("PUT /practice", { body: { ...samplePractice, logoPath } })).toBe(
      "422 unsupported_media",
    );
  });
});
