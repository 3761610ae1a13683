const arm = (shoulder: number, out: number, turn: number, elbow: number, forearm: number) =>
  `lift arm, shoulder ${shoulder} out ${out} turn ${turn}, elbow ${elbow} turn ${forearm}, wrist 0 side 0`;

/** "r.arm goalpost" stands for these clauses on that side. `other.` names the opposite side. */
export const armPoses: Record<string, string> = {
  down: arm(0, 7, 0, 6, 0),
  forward: arm(90, 0, 0, 0, 0),
  overhead: arm(172, 8, 0, 0, 0),
  back: arm(-40, 8, 0, 0, 0),
  low: arm(0, 35, 0, 5, 0),
  t: arm(0, 88, 0, 0, 0),
  wide: arm(90, 88, 0, 0, 0),
  y: arm(0, 145, 85, 0, 0),
  w: arm(0, 45, 88, 105, 0),
  goalpost: arm(0, 88, 88, 90, 0),
  scaption: arm(88, 50, 0, 0, 0),
  bent: arm(0, 6, 0, 90, 0),
  across: arm(88, -48, -80, 8, 0),
  crossed: "shoulder ~35 out ~0 turn ~-65, elbow ~125, hand on other.collarbone, hand flat",
  hips: "shoulder ~-25 out ~40 turn ~-50, elbow ~95 turn ~-40, wrist ~-30, hand on waist",
  behindHead: "shoulder ~20 out ~125 turn ~80, elbow ~130 turn ~0, hand on head, hand flat",
  behindBack: "shoulder ~-40 out ~15 turn ~-85, elbow ~90 turn ~0, backOfHand on lowBack",
  lap: "shoulder ~10 out ~8 turn ~-15, elbow ~55 turn ~-80, hand on thigh",
  prayer:
    "shoulder ~25 out ~30 turn ~-55, elbow ~110 turn -62, wrist -72 side 0, hand flat, hand on chest ahead 15 down 2 out 1.6",
  pillow: `${arm(0, 128, 88, 112, 0)}, shoulder ~14, hand flat`,
};

const hand = (knuckles: number, mid: number, tip: number, thumb: string, spread = 0) =>
  `fingers ${knuckles} mid ${mid} tip ${tip}, thumb ${thumb}, spread ${spread}`;
const THUMB_BESIDE = "8 out 0 mid 0 tip 0";
const THUMB_AWAY = "-25 out 0 mid 0 tip -10";
const THUMB_OVER = "18 out 38 mid 35 tip 45";

export const handShapes: Record<string, string> = {
  relaxed: hand(14, 20, 10, "8 out 15 mid 8 tip 10", 0.1),
  flat: hand(0, 0, 0, THUMB_BESIDE),
  spread: hand(0, 0, 0, THUMB_AWAY, 1),
  fist: hand(88, 100, 60, THUMB_OVER),
  grip: hand(58, 78, 45, THUMB_OVER),
  cup: hand(25, 38, 25, "5 out 50 mid 12 tip 20", 0.4),
  hook: hand(0, 95, 70, THUMB_BESIDE),
  tabletop: hand(85, 0, 0, THUMB_BESIDE),
  straightFist: hand(85, 100, 0, THUMB_BESIDE),
  beak: `${hand(58, 18, 8, THUMB_BESIDE, -0.2)}, thumb on middle`,
  point: `${hand(88, 100, 60, THUMB_OVER)}, index 0 mid 0 tip 0`,
  thumbUp: hand(88, 100, 60, "-38 out 0 mid 0 tip -15"),
  ...Object.fromEntries(
    Object.entries({ pinch: "index", pinchMiddle: "middle", pinchRing: "ring", pinchLittle: "little" }).map(
      ([name, finger]) => [
        name,
        `${hand(4, 6, 4, THUMB_BESIDE, 0.4)}, ${finger} 52 mid 55 tip 25, thumb on ${finger}`,
      ],
    ),
  ),
};
