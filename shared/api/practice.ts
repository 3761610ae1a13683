import { z } from "zod";
import { id, mediaPathInput, requiredText, taxRate, text, timeZone } from "./fields";
import { defineRoutes } from "./route";

/** What a practice's patients may know of it. */
export const practiceProfile = z.object({
  id,
  name: z.string(),
  address: z.string(),
  timeZone: z.string(),
  logoPath: z.string().nullable(),
  therapistName: z.string(),
});
export type PracticeProfile = z.infer<typeof practiceProfile>;

export const practice = practiceProfile.extend({
  ownerId: id,
  taxId: z.string(),
  defaultTaxRate: z.number(),
  currency: z.literal("EUR"),
  invoicePrefix: z.string(),
  /** The sequence number that this year's next invoice gets. */
  nextInvoiceNumber: z.int(),
  paymentDetails: z.string(),
  taxExemptionNote: z.string(),
});
export type Practice = z.infer<typeof practice>;

/** Optional fields that are left out keep their value. */
export const practiceInput = z.object({
  name: requiredText(120),
  address: requiredText(500),
  taxId: text(60),
  defaultTaxRate: taxRate,
  currency: z.literal("EUR").optional(),
  invoicePrefix: text(12),
  timeZone: timeZone.optional(),
  logoPath: mediaPathInput.nullish(),
  paymentDetails: text(500).optional(),
  taxExemptionNote: text(300).optional(),
});
export type PracticeInput = z.input<typeof practiceInput>;

export const practiceRoutes = defineRoutes({
  "GET /practice": { summary: "The therapist's practice", access: "therapist", response: practice },
  "PUT /practice": {
    summary: "Set up or change the practice",
    access: "therapistAccount",
    body: practiceInput,
    response: practice,
  },
});
