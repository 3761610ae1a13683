import { UP, type Vector } from "../vector";

/** Something to rest on. Furniture has a standard height, and is drawn wherever the body touches it. */
export interface Surface {
  normal: Vector;
  /** A wall has none: it stands where it is first touched. */
  height?: number;
  /** How an arm lies when its hand is put there, unless the movement says otherwise. */
  arm?: string;
  /** A hand on it only steadies, so the feet still carry the weight. */
  steadies?: boolean;
}

/** The body may reach past a door frame or a prop, but not past a wall. */
export const isSolid = (name: string) => name !== "door" && name !== "propBehind";

const PALM_DOWN = "elbow turn ~-85, hand flat";
const onTop = (height: number, arm = `wrist ~-70, ${PALM_DOWN}`, steadies = false): Surface => ({
  normal: UP,
  height,
  arm,
  steadies,
});
const wallAhead: Surface = {
  normal: [-1, 0, 0],
  arm: `shoulder ~65 out ~8, elbow ~40, wrist ~-70, ${PALM_DOWN}`,
};
const SIDEWAYS = `shoulder ~0 out ~50 turn ~80, elbow ~70, wrist ~-60, ${PALM_DOWN}`;

export const surfaces: Record<string, Surface> = {
  floor: onTop(0),
  pad: onTop(6),
  cushion: onTop(9),
  roller: onTop(15),
  step: onTop(18),
  chair: onTop(42),
  lowChair: onTop(42),
  stool: onTop(42),
  bed: onTop(55),
  gymBall: onTop(52, `shoulder ~50, elbow ~20, ${PALM_DOWN}`),
  table: onTop(72, `shoulder ~30 out ~8, elbow ~55, ${PALM_DOWN}`, true),
  counter: onTop(92, `shoulder ~20 out ~8, elbow ~45, wrist ~-20, ${PALM_DOWN}`, true),
  chairBack: onTop(
    90,
    "shoulder ~22 out ~4, elbow ~38 turn ~-85, wrist ~-25, fingers 35 mid 45 tip 20",
    true,
  ),
  wall: wallAhead,
  door: wallAhead,
  wallBehind: { normal: [1, 0, 0], arm: "hand flat" },
  // A band or ball that the body leans back into. The movement's props draw it.
  propBehind: { normal: [1, 0, 0] },
  wallRight: { normal: [0, 0, -1], arm: SIDEWAYS },
  wallLeft: { normal: [0, 0, 1], arm: SIDEWAYS },
};
