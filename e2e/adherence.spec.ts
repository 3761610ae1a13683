import { exercises, givePlan, logDone, planItem, dateOn } from "@server/__tests__/support/plans";
import { expect, expectAccessible, test, wide } from "./support/fixtures";

const [first, second] = exercises.map((exercise) => exercise.title);
const progressAddress = (patient) => `/app/patients/${patient.id}?tab=progress`;
const tickOf = (page, title) => page.getByRole("checkbox", { name: `Done: ${title}`, exact: true });

async function practiceWithPlan(server, fields = {}) {
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  const plan = await givePlan(server, therapist, patient.id, { startDate: dateOn(server, 10), ...fields });
  return { therapist, patient, plan };
}

test("check 5: three completions in seven days show 50 %", async ({ server, openAs }) => {
  const { therapist, patient, plan } = await practiceWithPlan(server);
  await logDone(server, patient, plan.items[0], 6);
  const [desk, phone] = await Promise.all([openAs(therapist), openAs(patient)]);
  const low = desk.getByTestId("low-adherence");
  await expect(low).toContainText("17 %");

  await tickOf(phone, first).click();
  await expect(low).toContainText("33 %");
  await tickOf(phone, second).click();
  await expect(low).toContainText("Nobody is under 50 %");

  await desk.getByRole("tab", { name: "Patients" }).click();
  await desk.getByRole("button", { name: /Erika Beispiel.*50\s%/s }).click();
  await desk.getByRole("tab", { name: "Progress" }).click();
  await expect(desk.getByTestId("adherence-figure")).toContainText("50 %");
  await expectAccessible(desk);
  await desk.getByTestId("adherence-figure").click();
  await expect(desk.getByText("3 of 6 in the last 7 days")).toBeVisible();

  await phone.getByRole("tab", { name: "Progress" }).click();
  await expect(phone.getByText("50 %", { exact: true })).toBeVisible();
});

test("check 6: an exercise logged twice on one day counts once", async ({ server, openAs }) => {
  const { therapist, patient } = await practiceWithPlan(server);
  const [desk, phone] = await Promise.all([
    openAs(therapist, progressAddress(patient), wide),
    openAs(patient),
  ]);
  const figure = desk.getByTestId("adherence-figure");
  await tickOf(phone, first).click();
  await expect(figure).toContainText("1 of 6");

  await phone.getByTestId("day-entry").getByText(first, { exact: true }).click();
  await phone.getByRole("button", { name: "Finish exercise" }).click();
  await phone.getByRole("radio", { name: "Pain 3" }).click();
  await phone.getByRole("button", { name: /^Save/ }).click();

  await expect(figure).toContainText("Last pain score: 3");
  await expect(figure).toContainText("17 %");
  await desk.getByTestId("day-grid").getByRole("button", { name: ": Done" }).click();
  await expect(desk.getByRole("dialog").getByText(/^Done · /)).toHaveCount(2);
});

test("a therapist enters and corrects a paper patient's ticks, offline too, and prints the report", async ({
  server,
  openAs,
}) => {
  const therapist = await server.newTherapist();
  const patient = await therapist.call("POST /patients", {
    body: { name: "Paul <b>Papier</b>", diagnosisNote: "Knee replacement" },
  });
  await givePlan(server, therapist, patient.id, { startDate: dateOn(server, 10) });
  const page = await openAs(therapist, progressAddress(patient));
  const figure = page.getByTestId("adherence-figure");
  const cells = (state) => page.getByTestId("day-grid").getByRole("button", { name: `: ${state}` });
  await expect(figure).toContainText("Not joined yet");
  await expect(cells("Not done").first()).toHaveAccessibleName(new RegExp(`^${first}`));

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Enter paper ticks" }).click();
  for (const done of [1, 2, 3]) {
    await cells("Not done").first().click();
    await expect(figure).toContainText(`${done} of 6`);
  }
  await cells("Done").last().click();
  await expect(figure).toContainText("33 %");
  await page.context().setOffline(false);
  const stored = () => therapist.call("GET /patients/:id/logbook", { params: { id: patient.id } });
  await expect
    .poll(async () => (await stored()).logs.map((log) => Boolean(log.undoneAt)))
    .toEqual([false, false, true]);

  await page.getByRole("button", { name: "Progress report" }).click();
  await page.getByText("For the referring doctor").click();
  const report = page.frameLocator("#print-frame").locator("body");
  await expect(report).toContainText(/Paul <b>Papier<\/b>.*Knee replacement.*33 %/s);

  const paper = await page.context().newPage();
  await paper.setContent(await page.locator("#print-frame").getAttribute("srcdoc"));
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
  await paper.close();
});

test("the dashboard leads to who needs a look, and from there to the chat", async ({ server, openAs }) => {
  const { therapist, patient, plan } = await practiceWithPlan(server, { endDate: dateOn(server, -1) });
  const keen = await server.newPatient(therapist, { name: "Karl Fleißig" });
  await logDone(
    server,
    keen,
    (await givePlan(server, therapist, keen.id, { items: [planItem(0, { perWeek: 1 })] })).items[0],
  );
  const page = await openAs(therapist);
  await expect(page.getByTestId("ending-plans")).toContainText("Last day: Tomorrow");
  await expect(page.getByTestId("low-adherence")).toContainText("Just started");
  await expectAccessible(page);

  await page.getByRole("button", { name: "1 Under 50 % adherence" }).click();
  await expect(page.getByRole("button", { name: /^Erika Beispiel/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Karl Fleißig/ })).toHaveCount(0);

  await page.getByRole("tab", { name: "Dashboard" }).click();
  await logDone(server, patient, plan.items[1], 0, { skipReason: "unsure", comment: "Which leg?" });
  await page.getByTestId("recent-comments").getByText("Which leg?").click();
  await page.getByTestId("patient-notes").getByText("Skipped: Unsure how").click();
  await page.getByText("Open chat").click();
  await expect(page).toHaveURL(new RegExp(`chat.*${patient.id}|${patient.id}.*chat`));
});
