import type { Effort, SkipReason } from "@shared/plans/vocabulary";

export interface PlanRow {
  id: string;
  practiceId: string;
  patientId: string;
  name: string;
  startDate: string;
  endDate: string | null;
  /** Null for a draft. */
  activatedOn: string | null;
  closedOn: string | null;
  /** No later day has a load or a log of this plan, so the patient list can pass over old plans unread. */
  countsUntil: string | null;
  version: number;
  updatedAt: string;
  /** JSON, as in the API: a plan is always read and saved whole. */
  revisions: string;
  items: string;
}

/** Every item that a plan holds or has held, for logs and videos to refer to. */
export interface PlanItemRow {
  id: string;
  planId: string;
  practiceId: string;
  patientId: string;
  exerciseId: string;
}

export interface PlanVersionRow {
  planId: string;
  version: number;
  savedAt: string;
  /** Tells a repeat of this save from another device's save of the same version. */
  requestHash: string | null;
  /** JSON. */
  changes: string;
}

export interface CompletionRow {
  id: string;
  practiceId: string;
  patientId: string;
  planItemId: string;
  completedAt: string;
  localDate: string;
  painScore: number | null;
  comment: string | null;
  effort: Effort | null;
  skipReason: SkipReason | null;
  byTherapist: 0 | 1;
  undoneAt: string | null;
  /** When it arrived or was undone, by the server's clock. */
  changedAt: string;
}

export interface PlanTables {
  plans: PlanRow;
  plan_items: PlanItemRow;
  plan_versions: PlanVersionRow;
  last_doses: { practiceId: string; exerciseId: string; dose: string; usedAt: string };
  completions: CompletionRow;
  patient_syncs: { patientId: string; syncedAt: string };
}
