import { expect, expectAccessible, test } from "./support/fixtures";
import { patientWithPlan, press } from "./support/patientDay";

/** Does what a phone's setting does: doubles all text, but for the few kinds that the app limits. */
function doubleText() {
  for (const text of document.querySelectorAll(
    '[dir="auto"]:not([data-doubled], [role=timer], [role=tab] *)',
  )) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
    if (fontFamily.includes("feather")) continue;
    const scale = text.matches("h1") ? 1.4 : 2;
    text.dataset.doubled = "";
    text.style.fontSize = `${scale * parseFloat(fontSize)}px`;
    text.style.lineHeight = `${scale * parseFloat(lineHeight)}px`;
  }
}

function layoutProblems() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const named = (problem) => (node) => `${problem}: ${node.ariaLabel ?? node.textContent}`;
  const box = (node) => node.getBoundingClientRect();
  const controls = shown("button, [role=checkbox], [role=radio]").filter(
    (node) => !node.closest("[role=status]"),
  );
  const scrollers = shown("[role=main] div").filter((node) => getComputedStyle(node).overflowY === "auto");
  return [
    ...shown('[dir="auto"], button')
      .filter((node) => box(node).left < -1 || box(node).right > innerWidth + 1)
      .map(named("off the screen")),
    ...shown("[data-doubled]")
      .filter((node) => node.scrollWidth > node.clientWidth + 1 && node.clientWidth > 0)
      .map(named("cut off")),
    ...controls.filter((node) => Math.min(box(node).width, box(node).height) < 47).map(named("too small")),
    ...scrollers.filter((node) => node.clientHeight < innerHeight / 3).map(named("too little room")),
  ];
}

test("Today and the player work in German at 200 % text and 320 wide", async ({ server, openAs }) => {
  const note = "Halten Sie sich an der Küchenarbeitsplatte fest.";
  const doses = [
    { side: "each", note, load: "2 kg" },
    { reps: null, holdSeconds: 30, side: "each", timesPerDay: 2 },
  ];
  const { patient } = await patientWithPlan(server, doses);
  const page = await openAs(patient, "/app/", { viewport: { width: 320, height: 640 }, locale: "de-DE" });

  async function expectUsable(text) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await page.evaluate(doubleText);
    expect(await page.evaluate(layoutProblems)).toEqual([]);
    await expectAccessible(page);
  }

  await expectUsable("Übungen starten");
  await press(page, "Übungen starten");
  await expectUsable("Rechts geschafft");
  await press(page, "Rechts geschafft");
  await press(page, "Links geschafft");
  await expectUsable("Pause beenden");
  await press(page, "Übung abschließen");
  await expectUsable("Gut gemacht");
  await page.getByRole("radio", { name: "Schmerz 10" }).click();
  await press(page, "Speichern und weiter");
  await press(page, "Zeit starten");
  await expectUsable("Anhalten");
  await press(page, "Übung abschließen");
  await press(page, "Speichern");
  await expectUsable("Rückgängig");
});
