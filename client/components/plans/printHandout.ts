import { hasLiveCode, inviteLinkOf } from "@/components/patients/patientFacts";
import { loadExercises } from "@/hooks/useExercises";
import { i18n } from "@/lib/i18n";
import { inlinePicture } from "@/lib/inlinePicture";
import { confirm, hideToast, toast } from "@/lib/overlays";
import { printHtml } from "@/lib/print";
import { getServerAddress } from "@/lib/serverAddress";
import type { Exercise } from "@shared/api/exercises";
import type { Patient } from "@shared/api/patients";
import type { Plan } from "@shared/api/plans";
import type { PracticeProfile } from "@shared/api/practice";
import { localDateAt } from "@shared/dates";
import { demoStillPath } from "@shared/exercises/demoPaths";
import type { Language } from "@shared/languages";
import { handoutHtml, type Handout } from "@shared/print/handout";
import { handoutWords } from "@shared/print/handoutWords";

function picturePathsOf({ mediaPath, mediaType }: Pick<Exercise, "mediaPath" | "mediaType">) {
  if (!mediaPath || mediaType === "video") return [];
  return mediaType === "demo"
    ? [demoStillPath(mediaPath, "start"), demoStillPath(mediaPath, "end")]
    : [mediaPath];
}

function inviteOf(patient: Patient): Handout["invite"] {
  const { inviteCode: code, inviteExpiresAt, timeZone } = patient;
  if (!code || !inviteExpiresAt || !hasLiveCode(patient)) return null;
  const validUntil = localDateAt(inviteExpiresAt, timeZone);
  return { code, address: getServerAddress(), link: inviteLinkOf(code), validUntil };
}

interface HandoutInput {
  practice: PracticeProfile;
  patient: Patient;
  plan: Plan;
  today: string;
  language: Language;
}

/** Asks first if something that belongs on the handout cannot be had. */
export async function printHandout({ practice, patient, plan, today, language }: HandoutInput) {
  const { t } = i18n;
  toast.info(t("plans.handout.preparing"));
  const [exercises, logo] = await Promise.all([loadExercises(language), inlinePicture(practice.logoPath)]);
  let lacksPictures = Boolean(practice.logoPath) && !logo;
  const unknown = {
    title: t("plans.unknownExercise", { lng: language }),
    instructions: "",
    cue: "",
    mediaPath: null,
    mediaType: null,
  };
  const items = await Promise.all(
    plan.items.map(async (item) => {
      const exercise = exercises.get(item.exerciseId) ?? unknown;
      const loaded = await Promise.all(picturePathsOf(exercise).map(inlinePicture));
      lacksPictures ||= loaded.includes(null);
      return { ...item, exercise, pictures: [...new Set(loaded)].filter((picture) => picture !== null) };
    }),
  );
  const invite = inviteOf(patient);
  hideToast();

  const gaps = [
    lacksPictures && t("plans.handout.noPictures"),
    patient.status === "invited" && !invite && t("plans.handout.noCode"),
  ].filter(Boolean);
  const question = {
    title: t("plans.handout.incomplete"),
    message: gaps.join(" "),
    confirmLabel: t("plans.handout.anyway"),
  };
  if (gaps.length > 0 && !(await confirm(question))) return;

  const html = handoutHtml({
    language,
    today,
    practice: { ...practice, logo },
    patientName: patient.name,
    plan,
    items,
    invite,
  });
  await printHtml({ html, name: `${handoutWords[language].fileName} ${today}` });
}
