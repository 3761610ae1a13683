import { attachPdf, draftInvoice, issuedInvoice, treat } from "@server/__tests__/support/office";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const printed = (page) => page.frameLocator("#print-frame").locator("body");

async function startInvoice(page) {
  await button(page, "New invoice").click();
  await page.getByRole("button", { name: /Choose a patient/ }).click();
  await page.getByRole("dialog").getByText("Erika Beispiel").click();
}

test("check 10: 2 × 45.00 at 19 % is issued as 107.10 with the next number", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const earlier = await issuedInvoice(therapist, await server.newPatient(therapist));
  const page = await openAs(therapist, "/app/invoices");
  await startInvoice(page);
  await button(page, "Add line").click();
  await page.getByLabel("Description").fill("Massage");
  await page.getByLabel("Quantity").fill("2");
  await page.getByLabel("Unit price").fill("45,00");
  const totals = "Subtotal€90.00Tax 19 %€17.10Total€107.10";
  await expect(page.getByTestId("totals")).toHaveText(totals);
  await expectAccessible(page);
  await button(page, "Save draft").click();

  await page.getByTestId("invoice").filter({ hasText: "Draft" }).click();
  await button(page, "Issue").click();
  await page.getByLabel("Patient's address").fill("Mustergasse 2");
  await button(page, "Issue invoice").click();
  await expect(page.getByRole("heading", { name: earlier.number.replace(/1$/, "2") })).toBeVisible();
  await expect(page.getByTestId("totals")).toHaveText(totals);
  await button(page, "Share PDF").click();
  await expect(printed(page)).toContainText("Mustergasse 2");
  await button(page, "Back").click();
  await expect(page.getByText("€214.20 outstanding")).toBeVisible();
});

test("check 11: an issued invoice cannot be deleted, only voided", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  await issuedInvoice(therapist, patient);
  await draftInvoice(therapist, patient);
  const page = await openAs(therapist, "/app/invoices");
  await page.getByTestId("invoice").filter({ hasText: "Draft" }).click();
  await button(page, "Delete draft").click();
  await button(page.getByRole("dialog"), "Delete draft").click();
  await expect(page.getByTestId("invoice")).toHaveCount(1);

  await page.getByTestId("invoice").click();
  await expect(button(page, "Mark paid")).toBeVisible();
  await expect(page.getByRole("button", { name: /delete/i })).toHaveCount(0);
  await button(page, "Void invoice").click();
  await button(page.getByRole("dialog"), "Void invoice").click();
  await expect(button(page, "Mark paid")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(page.getByTestId("invoice")).toContainText("Void");
  await expect(page.getByText("€0.00 outstanding")).toBeVisible();
});

test("completed appointments fill a new invoice at their last price, and the patient gets the PDF", async ({
  server,
  openAs,
}) => {
  const therapist = await server.newTherapist({ defaultTaxRate: 0 });
  const patient = await server.newPatient(therapist, { address: "Mustergasse 2" });
  await attachPdf(therapist, await issuedInvoice(therapist, patient));
  for (const day of [1, 8])
    await treat(therapist, patient, `2026-12-0${day}T10:00:00Z`, { type: "Manual therapy" });
  const page = await openAs(therapist, "/app/invoices");
  await startInvoice(page);
  await expect(page.getByTestId("totals")).toHaveText("Subtotal€90.00Tax 0 %€0.00Total€90.00");
  await button(page, "Issue").click();
  await button(page, "Issue invoice").click();
  await button(page, "Mark paid").click();
  await button(page.getByRole("dialog"), "Mark paid").click();

  const phone = await openAs(patient, "/app/my-invoices");
  await expect(phone.getByTestId("invoice")).toContainText(["Paid", "Issued"]);
  await button(phone, "Download PDF").first().click();
  await expect(printed(phone)).toContainText("08/12/2026");
  const download = phone.waitForEvent("download");
  await button(phone, "Download PDF").last().click();
  expect((await download).suggestedFilename()).toMatch(/^Invoice-PT\d{4}0001\.pdf$/);
});
