export const on = ({ id }, body) => ({ params: { id }, body });

export const samplePdf = Buffer.from("%PDF-1.4\n% made up\n%%EOF\n");

export const sampleLine = { description: "Manual therapy", quantity: 2, unitPriceCents: 4500 };

export const book = (therapist, patient, start, more) =>
  therapist.call("POST /appointments", { body: { patientId: patient.id, start, durationMin: 45, ...more } });

export const treat = async (therapist, ...booking) =>
  therapist.call("PATCH /appointments/:id", on(await book(therapist, ...booking), { status: "completed" }));

export const draftInvoice = (therapist, patient, more) =>
  therapist.call("POST /invoices", {
    body: { patientId: patient.id, taxRate: 19, lines: [sampleLine], ...more },
  });

export const issuedInvoice = async (therapist, ...draft) =>
  therapist.call("POST /invoices/:id/issue", on(await draftInvoice(therapist, ...draft)));

export async function attachPdf(therapist, invoice, bytes = samplePdf) {
  const { mediaPath } = await therapist.upload(bytes, "application/pdf");
  return therapist.call("POST /invoices/:id/pdf", on(invoice, { pdfPath: mediaPath }));
}
