import type { ErrorCode } from "@shared/api/errors";

export interface PracticeRow {
  id: string;
  ownerId: string | null;
  name: string;
  address: string;
  taxId: string;
  defaultTaxBasisPoints: number;
  currency: "EUR";
  invoicePrefix: string;
  paymentDetails: string;
  taxExemptionNote: string;
  timeZone: string;
  logoMediaId: string | null;
  closedAt: string | null;
}

export interface PatientRow {
  id: string;
  practiceId: string;
  userId: string | null;
  name: string;
  birthDate: string | null;
  phone: string | null;
  email: string | null;
  address: string | null;
  diagnosisNote: string;
  insuranceNote: string | null;
  inviteCode: string | null;
  inviteExpiresAt: string | null;
  status: "invited" | "active" | "archived";
  timeZone: string;
  /** The local date of the first join. */
  joinedOn: string | null;
  /** When the present account joined. */
  linkedAt: string | null;
  createdAt: string;
}

export interface MediaRow {
  id: string;
  practiceId: string;
  /** Whose record the file is part of, and is erased with. */
  patientId: string | null;
  uploaderId: string | null;
  status: "uploading" | "ready" | "failed";
  failure: ErrorCode | null;
  mediaType: "image" | "video" | "document";
  contentType: string;
  /** As announced while uploading; as stored once ready. */
  size: number;
  received: number;
  durationSec: number | null;
  /** Null while no record uses the file; such files are cleaned up. */
  attachedAt: string | null;
  updatedAt: string;
}

export interface PracticeTables {
  practices: PracticeRow;
  invoice_counters: { practiceId: string; year: number; nextNumber: number };
  patients: PatientRow;
  media: MediaRow;
}
