import { expect, it } from "vitest";
import { doseOf } from "../../plans/dose";
import { handoutHtml } from "../handout";

const typed = '<img src=x onerror="alert(1)"> & more';

function handout({ dose, ...more } = {}) {
  const exercise = { title: "Quad set", instructions: "1. Lie down.\n2. Press.", cue: "", mediaType: "demo" };
  return handoutHtml({
    language: "en",
    today: "2027-03-01",
    practice: { name: "Sample", address: "", logo: null },
    patientName: "Erika Beispiel",
    plan: { name: "Knee", startDate: "2027-02-20", endDate: null },
    items: [
      { ...doseOf({ sets: 2, reps: 10, perWeek: 3, ...dose }), exercise, pictures: ["data:,a", "data:,b"] },
    ],
    invite: null,
    ...more,
  });
}
const count = (html, pattern) => html.match(pattern)?.length ?? 0;

it("keeps whatever was typed as text", () => {
  const html = handout({
    dose: { note: typed, load: typed, tempo: typed },
    patientName: typed,
    practice: { name: typed, address: typed, logo: null },
    plan: { name: typed, startDate: "2027-03-01", endDate: null },
  });
  expect(html).not.toContain("<img src=x");
  expect(count(html, /&#60;img src=x/g)).toBe(8);
});

it("has boxes for four weeks or up to the plan's end, and greys out days off", () => {
  expect(count(handout(), /<td/g)).toBe(2 * 28);
  const short = handout({
    dose: { weekdays: [1, 4] },
    plan: { name: "Knee", startDate: "2027-03-08", endDate: "2027-03-14" },
  });
  expect([count(short, /<td/g), count(short, / off"/g)]).toEqual([2 * 7, 5]);
  expect(handout({ plan: { name: "Knee", startDate: "2027-02-01", endDate: "2027-02-28" } })).not.toContain(
    "<table",
  );
});

it("mirrors a demo for the left side only", () => {
  expect(handout({ dose: { side: "left" } })).toContain('class="pictures mirrored"');
  expect(handout({ dose: { side: "right" } })).not.toContain('class="pictures mirrored"');
});

it("prints an invite only where there is one, in the chosen language", () => {
  const invite = {
    code: "ABC234",
    link: "https://example.org/app/join/ABC234",
    address: "https://example.org",
    validUntil: "2027-03-15",
  };
  expect(handout({ invite, language: "de" })).toMatch(/<aside><svg.*ABC234.*Gültig bis 15\. März 2027/s);
  expect(handout()).not.toContain("<aside");
});
