import type { Ledger } from "@shared/adherence/ledger";
import type { Log } from "@shared/api/completions";
import type { Patient } from "@shared/api/patients";
import type { Plan } from "@shared/api/plans";
import type { Progress } from "@shared/api/progress";

/** What the parts of the Progress tab share. */
export interface PatientRecord {
  patient: Patient;
  progress: Progress;
  ledger: Ledger<Plan>;
  plans: readonly Plan[];
  logs: readonly Log[];
  titleOf: (exerciseId: string) => string;
}
