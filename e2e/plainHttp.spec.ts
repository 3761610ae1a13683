import { planForLogs, logIdsOf } from "@server/__tests__/support/planForLogs";
import { expect, test } from "./support/fixtures";

/** What a phone's browser takes away when it opens the demo over a local network. */
function asInsecurePage() {
  delete Crypto.prototype.randomUUID;
  delete window.caches;
  for (const name of ["locks", "serviceWorker", "clipboard", "mediaDevices", "storage"])
    delete Navigator.prototype[name];
}

test("over plain HTTP a patient can still tick an exercise off", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  await planForLogs(therapist, patient);
  const page = await openAs(patient, "/app/", {
    serviceWorkers: "allow",
    before: (opened) => opened.addInitScript(asInsecurePage),
  });
  await page.getByRole("checkbox", { name: "Done: Glute bridge" }).click();
  await expect.poll(() => logIdsOf(patient)).toHaveLength(1);
});
