/** A base position, written like any other pose. Its angles are rough: the contacts settle them. */
export interface Position {
  pose: string;
  view?: string;
}

const STANDING = "shoulder out 7, elbow 8, hip out 1.5 turn 5, foot on floor";
const seated = (seat: string, bend: number) =>
  `hip ${bend} out 5, knee ${bend + 3}, pelvis on ${seat}, foot on floor, arm lap`;
const onBack = (surface: string) =>
  `lying -90, shoulder -6 out 12, elbow 4 turn -80, hand flat, pelvis on ${surface}, upperBack on ${surface}, ` +
  `head rests ${surface} up 4, hand rests ${surface}`;
const supine = (surface: string) => `${onBack(surface)}, hip out 2, ankle -15, heel rests ${surface}`;
const prone = (surface: string) =>
  `lying 90, ankle -55, hip 6 out 2, knee 6, neck -8, pelvis on ${surface}, chest on ${surface}, ` +
  `knee rests ${surface}, instep rests ${surface} up 1`;
const ARMS_ALONG = "shoulder 8 out 12, elbow 4 turn -80";
const HANDS_DOWN = "hand on floor, shoulder 80 out 3, elbow 0";
const KNEES_DOWN = "knee on floor, ankle -55, instep rests floor up 1.5";
const FOREARMS_DOWN = "elbow 90 turn -80, hand flat, forearm on floor";
const TOES_DOWN = "ankle 5, toes 75, toes on floor";

function sideLying(under: "r" | "l", surface: string) {
  const [top, sign] = under === "l" ? ["r", -1] : ["l", 1];
  return (
    `lying side ${90 * sign}, ${under}.hip on ${surface}, ${under}.flank on ${surface}, ankle -10, ` +
    `${under}.hip 30 out 6, ${under}.knee 55, ${top}.hip 30 out -6, ${top}.knee 55, ${under}.knee rests ${surface}, ` +
    `${under}.blade ahead 4, ${under}.shoulder 75 out -6, ${under}.elbow 85, ${top}.arm hips, ` +
    `head rests ${surface} up 11`
  );
}

const SIDE_PLANK =
  "lying side 90, r.shoulder out 75, r.elbow 90, r.forearm on floor, r.hand fist, l.arm hips, l.hip out -5";

export const positions: Record<string, Position> = {
  standing: { pose: STANDING },
  "standing-step": { pose: `${STANDING}, foot on step` },
  "standing-pad": { pose: `${STANDING}, foot on pad` },
  tandem: {
    pose: "shoulder out 14, elbow 8, r.hip 9 out -5.8, l.hip -9 out -5.8, foot on floor",
    view: "60 10",
  },
  "wall-lean": {
    pose: "shoulder out 7, elbow 8, hip 12 out 2, knee 4, pelvis slides wallBehind, upperBack slides wallBehind, foot on floor",
  },
  sitting: { pose: seated("chair", 85) },
  "sitting-edge": { pose: `${seated("chair", 85)}, lift pelvis, buttock on chair` },
  "sitting-ball": { pose: `${seated("gymBall", 72)}, hip out 12` },
  "sitting-bed": { pose: "hip 86 out 4, knee 85, ankle -15, pelvis on bed, arm lap" },
  "sitting-table": {
    pose: `${seated("chair", 85)}, r.shoulder 30 out 8, r.elbow 62 turn -85, r.elbow on table up -2, r.forearm slides table up -2`,
  },
  "hand-up": {
    pose: `${seated("chair", 85)}, r.arm forward, r.elbow 90 turn -90, r.hand flat`,
    view: "-25 5",
  },
  "long-sitting": { pose: "hip 86 out 3, ankle -10, pelvis on floor, heel rests floor, arm lap" },
  "floor-sitting": {
    pose: "body -28, hip 102 out 4, knee 95, ankle -35, pelvis on floor, foot on floor, hand on floor, shoulder -58 out 12 turn 60, elbow 5",
  },
  supine: { pose: supine("floor") },
  "supine-bed": { pose: supine("bed") },
  "hook-lying": { pose: `${onBack("floor")}, hip 52 out 2, knee 108, ankle -34, foot on floor` },
  tabletop: { pose: `${onBack("floor")}, hip 90 out 2, knee 90, ankle -15` },
  prone: { pose: `${prone("floor")}, arm pillow` },
  "prone-arms-down": { pose: `${prone("floor")}, ${ARMS_ALONG}` },
  "prone-bed": { pose: `${prone("bed")}, ${ARMS_ALONG}` },
  "prone-hands": { pose: `${prone("floor")}, hand on floor, shoulder 0 out 62 turn 55, elbow 135` },
  "prone-forearms": {
    pose: `${prone("floor")}, lift chest, body -8, hip -2, lumbar -24, thoracic -10, neck 0, shoulder 52 out 4, ${FOREARMS_DOWN}`,
  },
  "side-lying": { pose: sideLying("l", "floor"), view: "10 22" },
  "side-lying-right": { pose: sideLying("r", "floor"), view: "-10 22" },
  "all-fours": { pose: `lying 90, body -10, hip 80 out 2, knee 92, ${KNEES_DOWN}, ${HANDS_DOWN}` },
  plank: { pose: `lying 90, body -19, ${TOES_DOWN}, ${HANDS_DOWN}, shoulder 72` },
  "forearm-plank": { pose: `lying 90, body -8, shoulder 82, ${TOES_DOWN}, ${FOREARMS_DOWN}` },
  "knee-plank": { pose: `lying 90, body -32, knee 40, ${KNEES_DOWN}, ${HANDS_DOWN}, shoulder 60` },
  "side-plank": { pose: `${SIDE_PLANK}, body side -15, r.hip out -3, r.ankle on floor up 2`, view: "-8 14" },
  "side-plank-knees": { pose: `${SIDE_PLANK}, body side -20, knee 90, r.knee on floor`, view: "-8 14" },
  kneeling: { pose: `shoulder out 7, elbow 8, hip out 2, knee 92, ${KNEES_DOWN}` },
  "heel-sitting": { pose: `hip 66 out 3, knee 156, ${KNEES_DOWN}, ankle -62, arm lap` },
  "half-kneeling": {
    pose: "r.knee 92, r.ankle -55, r.knee on floor, r.instep rests floor up 1.5, l.hip 88, l.knee 88, l.foot on floor, arm hips",
  },
  "half-kneeling-left": {
    pose: "l.knee 92, l.ankle -55, l.knee on floor, l.instep rests floor up 1.5, r.hip 88, r.knee 88, r.foot on floor, arm hips",
  },
};
