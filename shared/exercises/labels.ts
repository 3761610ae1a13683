import type { Language } from "../languages";
import type { BodyRegion, Equipment, ExerciseKind, ExerciseLevel, StartingPosition } from "./vocabulary";

type Labels<Term extends string> = Record<Term, Record<Language, string>>;

export const regionLabels: Labels<BodyRegion> = {
  neck: { en: "Neck", de: "Nacken" },
  jaw: { en: "Jaw", de: "Kiefer" },
  shoulder: { en: "Shoulder", de: "Schulter" },
  elbow: { en: "Elbow", de: "Ellenbogen" },
  wrist_hand: { en: "Wrist and hand", de: "Hand" },
  upper_back: { en: "Upper back", de: "Oberer Rücken" },
  low_back: { en: "Low back", de: "Unterer Rücken" },
  core: { en: "Core", de: "Rumpf" },
  pelvic_floor: { en: "Pelvic floor", de: "Beckenboden" },
  hip: { en: "Hip", de: "Hüfte" },
  knee: { en: "Knee", de: "Knie" },
  ankle_foot: { en: "Ankle and foot", de: "Fuß" },
  balance: { en: "Balance", de: "Gleichgewicht" },
  breathing: { en: "Breathing", de: "Atmung" },
  nerves: { en: "Nerves", de: "Nerven" },
  vestibular: { en: "Vestibular", de: "Schwindel" },
};

export const kindLabels: Labels<ExerciseKind> = {
  mobility: { en: "Mobility", de: "Beweglichkeit" },
  stretch: { en: "Stretch", de: "Dehnung" },
  strength: { en: "Strength", de: "Kräftigung" },
  isometric: { en: "Isometric", de: "Isometrisch" },
  balance: { en: "Balance", de: "Gleichgewicht" },
  nerve_glide: { en: "Nerve glide", de: "Nervenmobilisation" },
  breathing: { en: "Breathing", de: "Atmung" },
  vestibular: { en: "Vestibular", de: "Schwindeltraining" },
  jumping: { en: "Jumping", de: "Sprünge" },
};

export const equipmentLabels: Labels<Equipment> = {
  band: { en: "Resistance band", de: "Übungsband" },
  weight: { en: "Weight", de: "Gewicht" },
  ankle_weight: { en: "Ankle weight", de: "Gewichtsmanschette" },
  ball: { en: "Small ball", de: "Kleiner Ball" },
  gym_ball: { en: "Gym ball", de: "Gymnastikball" },
  stick: { en: "Stick", de: "Stab" },
  towel: { en: "Towel", de: "Handtuch" },
  foam_roller: { en: "Foam roller", de: "Faszienrolle" },
  cushion: { en: "Cushion", de: "Kissen" },
  balance_pad: { en: "Balance pad", de: "Balancekissen" },
  putty: { en: "Putty", de: "Therapieknete" },
  pulley: { en: "Pulley", de: "Seilzug" },
  step: { en: "Step", de: "Stufe" },
  chair: { en: "Chair", de: "Stuhl" },
  table: { en: "Table", de: "Tisch" },
  wall: { en: "Wall", de: "Wand" },
};

export const noEquipmentLabel: Record<Language, string> = { en: "No equipment", de: "Ohne Hilfsmittel" };

export const positionLabels: Labels<StartingPosition> = {
  standing: { en: "Standing", de: "Stand" },
  sitting: { en: "Sitting", de: "Sitz" },
  supine: { en: "On the back", de: "Rückenlage" },
  prone: { en: "On the front", de: "Bauchlage" },
  side_lying: { en: "On the side", de: "Seitenlage" },
  all_fours: { en: "On all fours", de: "Vierfüßlerstand" },
  kneeling: { en: "Kneeling", de: "Kniestand" },
};

export const levelLabels: Labels<ExerciseLevel> = {
  gentle: { en: "Gentle", de: "Leicht" },
  moderate: { en: "Moderate", de: "Mittel" },
  demanding: { en: "Demanding", de: "Fordernd" },
};
