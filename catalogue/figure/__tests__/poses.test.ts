import { describe, expect, it } from "vitest";
import { landmark } from "../body/landmarks";
import { locate } from "../body/skeleton";
import { faultsOf } from "../checks";
import { armPoses, handShapes } from "../pose/named-poses";
import { positions } from "../pose/positions";
import { Scene } from "../scene";

const faultsAtRest = (start) => faultsOf(new Scene("test", { start, arrows: "none" }), []);

describe("named poses", () => {
  it.each(Object.keys(positions))("the position %s is sound", (name) => {
    expect(faultsAtRest(name)).toEqual([]);
  });

  it.each([
    ...Object.keys(armPoses).map((name) => `arm ${name}`),
    ...Object.keys(handShapes).map((name) => `hand ${name}`),
  ])("%s is sound", (clause) => {
    expect(faultsAtRest(`sitting, ${clause}`)).toEqual([]);
  });
});

describe("signs", () => {
  it.each([
    ["r.shoulder 40", "r.hand", 0, 1],
    ["r.shoulder out 40", "r.hand", 2, 1],
    ["l.shoulder out 40", "l.hand", 2, -1],
    ["r.elbow 90, r.shoulder turn 40", "r.hand", 2, 1],
    ["lift r.foot, r.knee 60", "r.heel", 0, -1],
    ["neck turn 50", "nose", 2, 1],
    ["thoracic side 20", "crown", 2, 1],
    ["tuck 1", "chin", 0, -1],
    ["step l.foot back 30", "l.heel", 0, -1],
  ])("%s moves %s the documented way", (moves, name, axis, sign) => {
    const [from, to] = new Scene("test", { start: "standing", moves }).motion.keys.map(({ skeleton }) =>
      locate(skeleton, landmark(name)),
    );
    expect((to[axis] - from[axis]) * sign).toBeGreaterThan(1.5);
  });
});
