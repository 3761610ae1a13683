import { randomUUID } from "node:crypto";
import { HOUR_MS, shiftInstant } from "../clock";
import type { Context, Therapist } from "../services/access";
import { markMessagesRead, sendMessage } from "../services/messages";

/** Made up. Patient and therapist take turns, the patient first. */
const chats = [
  [
    "Is it all right to do the exercises in the evening?",
    "Yes, any time of day works. Pick one that you can keep up.",
    "Thank you. The stairs were easier today.",
  ],
  ["I have lost my band. Can I get another at my next appointment?", "Of course, I will put one aside."],
  ["I am away next week. Which exercises can I do in a hotel room?"],
];

export async function fillChats(context: Context<Therapist>, patients: { id: string; userId: string }[]) {
  for (const [index, { id: patientId, userId }] of patients.slice(0, chats.length).entries()) {
    const patient = { ...context.caller, role: "patient" as const, userId, patientId };
    const lines = chats[index] ?? [];
    for (const [turn, text] of lines.entries()) {
      const now = shiftInstant(context.now, ((turn - lines.length) * 9 - index) * HOUR_MS);
      const writer = { ...context, now, caller: turn % 2 === 0 ? patient : context.caller };
      await markMessagesRead(writer, { patientId, upTo: turn });
      await sendMessage(writer, { patientId, clientId: randomUUID(), text });
    }
  }
}
