import { randomUUID } from "node:crypto";
import { localDateAt } from "@shared/dates";
import { PASSWORD, samplePractice } from "./apiClient";
import { photoWithLocation, videoWithLocation } from "./madeUpMedia";

/** In every text of the furnished practice, so that a leak shows in any answer. */
export const PRIVATE = "Vertraulich";

const dose = { sets: 2, reps: 10, perWeek: 3 };
const line = { description: PRIVATE, quantity: 1, unitPriceCents: 4500 };

/** A practice whose patient has one of every kind of record. */
export async function furnishedPractice(server) {
  const therapist = await server.newTherapist({ taxId: PRIVATE });
  const patient = await server.newPatient(therapist, { name: PRIVATE, diagnosisNote: PRIVATE });
  const patientId = patient.id;
  const now = server.clock.now().toISOString();
  const today = localDateAt(now, "Europe/Berlin");
  const start = new Date(Date.parse(now) + 7 * 86_400_000).toISOString();
  const create = (key, body) => therapist.call(key, { body });

  const exercise = await create("POST /exercises", {
    title: PRIVATE,
    instructions: PRIVATE,
    bodyRegion: "hip",
  });
  const items = [{ exerciseId: exercise.id, note: PRIVATE, ...dose }];
  const planBody = { patientId, name: PRIVATE, startDate: today, status: "active", items };
  const plan = await create("POST /plans", planBody);
  const planItemId = plan.items[0].id;
  const logBody = { planItemId, completedAt: now, localDate: today, comment: PRIVATE };
  const issued = await create("POST /invoices", { patientId, lines: [line] });
  await therapist.call("POST /invoices/:id/issue", { params: { id: issued.id } });
  await patient.call("POST /messages", { body: { clientId: "first", text: PRIVATE } });

  return {
    therapist,
    patient,
    patientId,
    start,
    exercise,
    items,
    planBody,
    plan,
    planItemId,
    logBody,
    issued,
    draftPlan: await create("POST /plans", { ...planBody, status: "draft" }),
    template: await create("POST /templates", { name: PRIVATE, items }),
    log: await patient.call("POST /completions", { body: logBody }),
    photo: await therapist.upload(await photoWithLocation(), "image/jpeg"),
    video: await patient.upload((await videoWithLocation()).file, "video/mp4", { planItemId }),
    appointment: await create("POST /appointments", { patientId, start, durationMin: 30, type: PRIVATE }),
    draftInvoice: await create("POST /invoices", { patientId, lines: [line] }),
    notifications: await therapist.call("GET /notifications"),
  };
}

/**
 * For each route that takes input, well-formed inputs that name the furnished practice's records wherever
 * they can. The first is the ordinary call; the others slip one of its ids into an otherwise harmless one.
 */
export function inputsByRoute(home, visitor = home) {
  const { patientId, planBody, plan, items, start, issued, photo } = home;
  const at = (record, body) => ({ params: { id: record.id }, body });
  const ofPatient = (body) => [at(home.patient, body)];
  const forPatient = [{ query: { patientId } }];
  const exercise = { title: "Own", instructions: "Own", bodyRegion: "hip" };
  const catalogueItems = [{ exerciseId: "glute-bridge", ...dose }];
  const ownPlan = { ...visitor.planBody, items: catalogueItems };
  const upload = { contentType: "video/mp4", size: 9 };
  const invoice = { patientId: visitor.patientId, lines: [line] };
  const billing = { ...invoice, lines: [{ ...line, appointmentId: home.appointment.id }] };
  const bodies = (...all) => all.map((body) => ({ body }));
  const credentials = { email: visitor.patient.email, password: PASSWORD };

  return {
    "POST /auth/signup": bodies({
      ...credentials,
      email: "new@example.org",
      role: "patient",
      displayName: "N",
      acceptPrivacy: true,
    }),
    "POST /auth/login": bodies(credentials),
    "POST /auth/refresh": bodies({ refreshToken: visitor.patient.refreshToken }),
    "POST /auth/logout": bodies({ refreshToken: "ended" }),
    "POST /auth/reset": bodies({ email: credentials.email }),
    "POST /auth/reset/confirm": bodies({ ...credentials, code: "AAAA-AAAA" }),
    "PATCH /me": bodies({ displayName: "Own", timeZone: "Europe/Berlin" }),
    "POST /me/password": bodies({ currentPassword: "a guess", password: PASSWORD }),
    "POST /me/deletion": bodies({ password: "a guess" }),
    "POST /join": bodies({ code: "AAAAAA" }),
    "POST /devices": bodies({ token: "own", platform: "web" }),
    "POST /notifications/read": bodies({ ids: home.notifications.map(({ id }) => id) }),
    "PUT /practice": bodies(samplePractice, { ...samplePractice, logoPath: photo.mediaPath }),
    "PUT /practice/invoice-number": bodies({ nextInvoiceNumber: 50 }),

    "POST /patients": bodies({ name: "Own", birthDate: "1950-01-01" }, { id: patientId, name: "Own" }),
    "GET /patients/:id": ofPatient(),
    "PATCH /patients/:id": ofPatient({ name: "Changed" }),
    "POST /patients/:id/invite": ofPatient(),
    "GET /patients/:id/export": ofPatient(),
    "GET /patients/:id/logbook": ofPatient(),
    "GET /patients/:id/progress": ofPatient(),
    "GET /patients/:id/unbilled": ofPatient(),
    "POST /patients/import/preview": bodies(Buffer.from("Name;Born\nOwn Person;1950-01-31")),
    "POST /patients/import": bodies({ rows: [{ name: "Own", birthDate: "1950-01-02" }] }),

    "POST /exercises": bodies(
      exercise,
      { ...exercise, id: home.exercise.id },
      { ...exercise, mediaPath: photo.mediaPath },
    ),
    "PATCH /exercises/:id": [at(home.exercise, { title: "Changed" })],
    "GET /exercises/:id/usage": [at(home.exercise)],
    "PUT /favourite-exercises/:id": [at(home.exercise)],
    "DELETE /favourite-exercises/:id": [at({ id: "glute-bridge" })],
    "GET /demos/:exerciseId/:hash/:file": [
      { params: { exerciseId: "glute-bridge", hash: "0", file: "thumb.webp" } },
    ],

    "GET /plans": forPatient,
    "POST /plans": bodies(
      { ...ownPlan, patientId },
      { ...ownPlan, items },
      { ...ownPlan, id: plan.id },
      { ...ownPlan, items: [{ ...catalogueItems[0], id: home.planItemId }] },
    ),
    "GET /plans/:id": [at(plan)],
    "PUT /plans/:id": [at(plan, { ...planBody, items: plan.items, version: 1 })],
    "GET /plans/:id/history": [at(plan)],
    "DELETE /plans/:id": [at(home.draftPlan)],
    "POST /templates": bodies(
      { name: "Own", items },
      { id: home.template.id, name: "Own", items: catalogueItems },
    ),
    "PUT /templates/:id": [at(home.template, { name: "Changed", items: catalogueItems, version: 1 })],
    "DELETE /templates/:id": [at(home.template)],
    "POST /completions": bodies({ ...home.logBody, painScore: 3 }, { ...visitor.logBody, id: home.log.id }),
    "POST /completions/:id/undo": [at(home.log, {})],

    "POST /media/uploads": bodies({ ...upload, planItemId: home.planItemId }, { ...upload, id: photo.id }),
    "PUT /media/uploads/:id": [{ ...at(photo, Buffer.alloc(1)), headers: { "Upload-Offset": 0 } }],
    "GET /media/uploads/:id": [at(photo), at(home.video)],
    "POST /media/uploads/:id/complete": [at(photo), at(home.video)],
    "GET /media/files/:id": [at(photo)],
    "GET /messages": forPatient,
    "POST /messages": bodies(
      { patientId, clientId: randomUUID(), text: "Own" },
      { patientId: visitor.patientId, clientId: randomUUID(), mediaPath: home.video.mediaPath },
    ),
    "POST /messages/read": bodies({ patientId, upTo: 1 }),
    "GET /videos": forPatient,
    "GET /videos/:id": [at(home.video)],
    "POST /videos/:id/review": [at(home.video, { rating: 4, feedback: "Changed" })],

    "GET /appointments": forPatient,
    "POST /appointments": bodies(
      { patientId, start, durationMin: 30, type: "Own" },
      { id: home.appointment.id, patientId: visitor.patientId, start, durationMin: 30 },
    ),
    "GET /appointments/:id": [at(home.appointment)],
    "PATCH /appointments/:id": [at(home.appointment, { status: "cancelled" })],
    "GET /invoices": forPatient,
    "POST /invoices": bodies({ ...invoice, patientId }, { ...invoice, id: issued.id }, billing),
    "GET /invoices/:id": [at(issued)],
    "PUT /invoices/:id": [
      at(home.draftInvoice, { lines: [line] }),
      at(visitor.draftInvoice, { ...invoice, patientId }),
    ],
    "POST /invoices/:id/issue": [at(home.draftInvoice, {})],
    "POST /invoices/:id/pdf": [at(issued, { pdfPath: photo.mediaPath })],
    "POST /invoices/:id/pay": [at(issued)],
    "POST /invoices/:id/void": [at(issued)],

    // Last, since they take away what the others use.
    "DELETE /invoices/:id": [at(home.draftInvoice)],
    "DELETE /exercises/:id": [at(home.exercise)],
    "POST /patients/:id/archive": ofPatient(),
    "POST /patients/:id/restore": ofPatient(),
    "POST /patients/:id/unlink": ofPatient({ samePerson: true }),
    "DELETE /patients/:id": ofPatient(),
  };
}
