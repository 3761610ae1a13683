import type { Request, Response } from "express";
import type { Contract, ParsedBody, ParsedQuery, RouteKey, RouteOutput } from "@shared/api";
import type { ParamNames } from "@shared/api/route";
import type { SystemContext } from "../context";
import type { CallerByAccess, Context, SignedInAccess } from "../services/access";

type ContextOf<Key extends RouteKey> = Contract[Key]["access"] extends infer Level extends SignedInAccess
  ? Context<CallerByAccess[Level]>
  : SystemContext;

export interface Call<Key extends RouteKey> {
  params: Record<ParamNames<Key>, string>;
  query: ParsedQuery<Key>;
  body: ParsedBody<Key>;
  /** The caller's network address, for rate limits. */
  from: string;
  request: Request;
  /** For cookies, and for the routes that answer with a file. */
  response: Response;
}

export type Handler<Key extends RouteKey> = (
  context: ContextOf<Key>,
  call: Call<Key>,
) => Promise<RouteOutput<Key>> | RouteOutput<Key>;

/** A signed-in write runs in one transaction that holds the caller's practice, unless it is marked `slow`. */
export type Handlers<Routes> = {
  [Key in keyof Routes & RouteKey]: Handler<Key> | { slow: Handler<Key> };
};
