import type { Starter } from "./starter";

export const lowerLimb: Starter[] = [
  {
 id: "knee-replacement-early", region: "knee", name: { en: "Knee replacement 1: first two weeks", de: "Knie-TEP 1: die ersten zwei Wochen" }, exerciseIds: ["ankle-pumps", "quad-set", "heel-slide", "heel-prop", "short-arc-quad"] },
  {
 id: "knee-replacement-middle", region: "knee", name: { en: "Knee replacement 2: weeks 3 to 6", de: "Knie-TEP 2: Woche 3 bis 6" }, exerciseIds: ["seated-assisted-knee-bend", "straight-leg-raise", "long-arc-quad", "standing-hamstring-curl", "sit-to-stand", "heel-raise"] },
  {
 id: "knee-replacement-late", region: "knee", name: { en: "Knee replacement 3: from week 7", de: "Knie-TEP 3: ab Woche 7" }, exerciseIds: ["knee-bend-on-a-step", "mini-squat", "step-up", "terminal-knee-extension", "single-leg-stance"] },
  {
 id: "knee-osteoarthritis", region: "knee", name: { en: "Knee osteoarthritis", de: "Kniearthrose" }, exerciseIds: ["long-arc-quad", "sit-to-stand", "glute-bridge", "standing-hip-abduction", "step-up"] },
  {
 id: "acl-early", region: "knee", name: { en: "ACL reconstruction 1: motion and activation", de: "Kreuzbandplastik 1: Bewegen und Aktivieren" }, exerciseIds: ["heel-prop", "kneecap-glide", "quad-set", "heel-slide", "straight-leg-raise"] },
  {
 id: "acl-strength", region: "knee", name: { en: "ACL reconstruction 2: strength and control", de: "Kreuzbandplastik 2: Kraft und Kontrolle" }, exerciseIds: ["goblet-squat", "split-squat", "step-down", "single-leg-bridge", "single-leg-stance-on-a-pad"] },
  {
 id: "kneecap-pain", region: "knee", name: { en: "Patellofemoral pain", de: "Patellofemorales Schmerzsyndrom" }, exerciseIds: ["clamshell-with-band", "side-lying-hip-abduction", "wall-sit", "lateral-band-walk", "lateral-step-down"] },
  {
 id: "hip-replacement-early", region: "hip", name: { en: "Hip replacement 1: first weeks", de: "Hüft-TEP 1: die ersten Wochen" }, exerciseIds: ["ankle-pumps", "glute-set", "quad-set", "heel-slide", "supine-hip-abduction"] },
  {
 id: "hip-replacement-later", region: "hip", name: { en: "Hip replacement 2: standing and walking", de: "Hüft-TEP 2: Stehen und Gehen" }, exerciseIds: ["standing-hip-abduction", "standing-hip-extension", "mini-squat", "heel-raise", "sideways-walk"] },
  {
 id: "hip-osteoarthritis", region: "hip", name: { en: "Hip osteoarthritis", de: "Hüftarthrose" }, exerciseIds: ["bent-knee-fall-out", "glute-bridge", "clamshell", "sit-to-stand", "standing-hip-flexor-stretch"] },
  {
 id: "ankle-sprain-early", region: "ankle_foot", name: { en: "Ankle sprain 1: motion", de: "Sprunggelenksdistorsion 1: Bewegen" }, exerciseIds: ["ankle-pumps", "towel-calf-stretch", "isometric-ankle-eversion", "seated-heel-raise", "side-to-side-weight-shift"] },
  {
 id: "ankle-sprain-later", region: "ankle_foot", name: { en: "Ankle sprain 2: strength and balance", de: "Sprunggelenksdistorsion 2: Kraft und Balance" }, exerciseIds: ["knee-to-wall", "band-ankle-eversion", "single-leg-heel-raise", "single-leg-stance", "clock-reach"] },
  {
 id: "achilles-tendinopathy", region: "ankle_foot", name: { en: "Achilles tendinopathy, mid-portion", de: "Achillessehnen-Tendinopathie, mittlerer Anteil" }, exerciseIds: ["isometric-calf-hold", "heel-raise", "bent-knee-heel-raise", "eccentric-heel-drop"] },
  {
 id: "plantar-heel-pain", region: "ankle_foot", name: { en: "Plantar heel pain", de: "Plantarer Fersenschmerz" }, exerciseIds: ["plantar-fascia-stretch", "wall-calf-stretch", "short-foot", "plantar-fascia-heel-raise"] },
];
