import { describe, expect, it } from "vitest";
import { controlIndex } from "../body/controls";
import { placeBones } from "../body/skeleton";
import { faultsOf, nearTwins } from "../checks";
import { Scene } from "../scene";

const bridge = { start: "hook-lying", moves: "lift pelvis, hip 0", show: "glutes" };
const faults = (movement, equipment = []) => faultsOf(new Scene("test", movement), equipment).join("\n");

/** Spoils one in-between frame, as a fault in the solver would. */
function faultsWithSpoiledFrame(control, change) {
  const scene = new Scene("test", bridge);
  const pose = scene.samples[0][3].pose.slice();
  pose[controlIndex[control]] += change;
  scene.samples[0][3] = { pose, skeleton: placeBones(pose) };
  return faultsOf(scene, []).join("\n");
}

describe("the mechanical checks", () => {
  it("pass a sound movement", () => {
    expect(faults(bridge)).toBe("");
  });

  it.each([
    [
      "a joint past its range",
      { start: "standing", moves: "r.elbow 170" },
      /r\.elbow 170 is outside its range/,
    ],
    ["an angle that a contact forbids", { start: "hook-lying", moves: "r.knee 0" }, /r\.knee 0 came out as/],
    [
      "a contact out of reach",
      { start: "standing, hip 0, knee 0, lumbar 0, thoracic 0, body 0, hand on floor" },
      /cm off the floor/,
    ],
    ["a hand out of reach", { start: "standing", moves: "r.hand on r.ankle" }, /r\.hand misses r\.ankle/],
    [
      "an arm in the trunk",
      { start: "standing", moves: "r.shoulder 0 out -30" },
      /r\.arm is inside the trunk/,
    ],
    ["a fall", { start: "standing", moves: "ankle 25, knee 0, hip 0" }, /outside the feet/],
    ["no visible motion", { start: "standing", moves: "r.elbow 9" }, /No motion can be seen/],
    ["a hold with nothing to see", { start: "plank" }, /A hold needs/],
    ["a highlight outside the picture", { ...bridge, zoom: "face", show: "calf" }, /"calf" is hidden/],
    ["a covered highlight", { start: "standing", show: "l.quads" }, /"quads" is hidden/],
  ])("catch %s", (_, movement, message) => {
    expect(faults(movement)).toMatch(message);
  });

  it.each([
    ["a drifting foot", "x", 3, /drifts 3 cm/],
    ["a body in the floor", "y", -4, /sinks \d cm into the floor/],
    ["a jerk", "r.elbow", 30, /r\.elbow jerks/],
  ])("catch %s between the poses", (_, control, change, message) => {
    expect(faultsWithSpoiledFrame(control, change)).toMatch(message);
  });

  it("catch listed equipment that is not drawn", () => {
    expect(faults(bridge, ["band"])).toMatch(/lists "band"/);
    expect(faults({ ...bridge, props: "loop thigh" }, ["band"])).toBe("");
  });

  it("catch two movements that differ by a few degrees", () => {
    const scenes = Object.entries({
      bridge,
      lower: { ...bridge, moves: "lift pelvis, hip 3" },
      oneLeg: { ...bridge, moves: "lift pelvis, hip 0, lift l.foot, l.knee 0" },
    }).map(([id, movement]) => [id, new Scene(id, movement)]);
    expect(nearTwins(new Map(scenes))).toEqual([["bridge", "lower"]]);
  });

  it("name the clause and the choices when a word is unknown", () => {
    expect(() => faults({ start: "standing", moves: "r.arm skyward" })).toThrow(
      /In "r\.arm skyward".*overhead/,
    );
  });
});
