import type { z } from "zod";

/**
 * Who may call a route. `account` is anyone signed in; the two `…Account` levels add the role but need no
 * practice yet. `therapist` has a practice, `patient` is linked and not archived, `member` is either.
 */
export type Access =
  "public" | "account" | "therapistAccount" | "patientAccount" | "therapist" | "patient" | "member";

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export interface Route {
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is raw bytes, at most this many, in place of JSON. */
  maxBytes?: number;
  /** Raises the usual limit on a JSON body. */
  maxJsonBytes?: number;
  /** Left out for an empty 204 answer. */
  response?: z.ZodType;
  /** The answer is a file of this media type, in place of JSON. */
  produces?: string;
  /** Answers 201, also when a repeated request finds its record already there. */
  creates?: true;
}

/** Keys read "METHOD /path/:param", so the app can call a route with nothing but its types. */
export function defineRoutes<const Routes extends Record<`${Method} /${string}`, Route>>(routes: Routes) {
  return routes;
}

export type ParamNames<Key extends string> = Key extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Key extends `${string}:${infer Name}`
    ? Name
    : never;
