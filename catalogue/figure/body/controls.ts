/** Every number that poses the figure. Joints are in degrees, slides in centimetres, the rest from -1 to 1. */
export interface Control {
  name: string;
  min: number;
  max: number;
  /** How firmly it keeps its value when a contact pulls. Without one, the solver never moves it. */
  stiffness?: number;
}

/** One value for each control. */
export type Pose = Float64Array;

type Ranges = Record<string, [min: number, max: number, stiffness?: number]>;

const central: Ranges = {
  x: [-900, 900, 0.004],
  y: [-900, 900, 0.001],
  z: [-900, 900, 0.004],
  lying: [-90, 90],
  "lying.side": [-90, 90],
  body: [-120, 120, 0.2],
  "body.side": [-100, 100, 0.5],
  "body.turn": [-360, 360, 0.5],
  pelvis: [-25, 25],
  "pelvis.side": [-20, 20],
  "pelvis.turn": [-70, 70],
  lumbar: [-45, 55, 0.6],
  "lumbar.side": [-30, 30, 0.9],
  "lumbar.turn": [-30, 30, 0.9],
  thoracic: [-35, 50, 0.6],
  "thoracic.side": [-30, 30, 0.9],
  "thoracic.turn": [-65, 65, 0.9],
  neck: [-65, 65, 0.08],
  "neck.side": [-45, 45, 0.2],
  "neck.turn": [-85, 85],
  nod: [-25, 25],
  tuck: [-1, 1],
  jaw: [0, 1],
  "jaw.side": [-1, 1],
  "jaw.ahead": [-1, 1],
  lips: [-1, 1],
  cheeks: [0, 1],
  tongue: [0, 1],
  "tongue.up": [-1, 1],
  "tongue.side": [-1, 1],
  "eyes.side": [-1, 1],
  "eyes.up": [-1, 1],
  "eyes.in": [0, 1],
  "eyes.shut": [0, 1],
  belly: [-1, 1],
  ribs: [-1, 1],
  pelvicFloor: [-1, 1],
};

export const fingers = ["index", "middle", "ring", "little"] as const;

const paired: Ranges = {
  "blade.up": [-3, 6],
  "blade.ahead": [-5, 6],
  shoulder: [-70, 185, 0.06],
  "shoulder.out": [-60, 180, 0.1],
  "shoulder.turn": [-105, 105, 0.08],
  elbow: [0, 152, 0.07],
  "elbow.turn": [-100, 100, 0.04],
  wrist: [-95, 85, 0.04],
  "wrist.side": [-40, 25, 0.1],
  thumb: [-40, 60, 0.02],
  "thumb.out": [-10, 70, 0.02],
  "thumb.mid": [-10, 60, 0.03],
  "thumb.tip": [-20, 85, 0.03],
  spread: [-0.3, 1],
  ...Object.fromEntries(
    fingers.flatMap((finger) => [
      [finger, [-45, 95]],
      [`${finger}.side`, [-30, 30]],
      [`${finger}.mid`, [-5, 110]],
      [`${finger}.tip`, [-10, 85]],
    ]),
  ),
  hip: [-40, 150, 0.06],
  "hip.out": [-40, 75, 0.1],
  "hip.turn": [-50, 75, 0.2],
  knee: [0, 158, 0.12],
  ankle: [-65, 42, 0.04],
  "ankle.out": [-38, 28, 0.04],
  "ankle.turn": [-30, 30, 0.25],
  toes: [-60, 88, 0.02],
  "toes.spread": [0, 1],
  bigToe: [-80, 80],
  arch: [-1, 1],
};

export const sides = ["r", "l"] as const;
export type Side = (typeof sides)[number];

export const controls: Control[] = [
  ...Object.entries(central),
  ...sides.flatMap((side) =>
    Object.entries(paired).map(([name, range]) => [`${side}.${name}`, range] as const),
  ),
].map(([name, [min, max, stiffness]]) => ({ name, min, max, stiffness }));

export const controlIndex: Record<string, number> = Object.fromEntries(
  controls.map(({ name }, index) => [name, index]),
);

export const valueOf = (pose: Pose, name: string) => pose[controlIndex[name]!]!;

const limbJoints = { arm: /^(shoulder|elbow|wrist)/, leg: /^(hip|knee|ankle|toes$)/, thumb: /^thumb/ };

/** The controls of "r.arm", "l.leg", "r.thumb", "head" and so on. */
export const limbControls: Record<string, number[]> = {
  head: [controlIndex.neck!, controlIndex["neck.side"]!],
};
for (const side of sides) {
  for (const [limb, pattern] of Object.entries(limbJoints)) {
    const names = Object.keys(paired).filter((name) => pattern.test(name));
    limbControls[`${side}.${limb}`] = names.map((name) => controlIndex[`${side}.${name}`]!);
  }
}
