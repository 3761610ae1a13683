import { errorCodes, type ErrorBody, type ErrorCode } from "@shared/api/errors";
import { fieldProblems } from "@shared/api/fields";
import type { z } from "zod";

/** An answer that the caller is meant to read. Anything else that is thrown becomes a bare 5xx. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: { message?: string; fields?: Record<string, string>; retryAfterSeconds?: number } = {},
  ) {
    super(details.message ?? errorCodes[code][1]);
    this.status = errorCodes[code][0];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.details.fields };
  }
}

/** A mistake in settings or on the command line, printed without a stack. */
export class OperatorError extends Error {}

export function invalidFields(fields: Record<string, string>) {
  const sentences: Record<string, string> = fieldProblems;
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field || "The body"} ${sentences[problem] ?? sentences.invalid}`)
    .join("; ");
  return new Refusal("invalid_request", { message, fields });
}

const MOST_PROBLEMS_NAMED = 20;

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MOST_PROBLEMS_NAMED)) {
    fields[issue.path.join(".")] ??= issue.message;
  }
  throw invalidFields(fields);
}

export function found<Row>(row: Row | undefined | null): Row {
  if (!row) throw new Refusal("not_found");
  return row;
}
