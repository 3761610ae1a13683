import express, { type Express, type Request, type RequestHandler, type Response } from "express";
import { contract, type RouteKey } from "@shared/api";
import { splitRouteKey } from "@shared/api/paths";
import type { Method, Route } from "@shared/api/route";
import { limits } from "@shared/limits";
import { outsideTransaction, type Platform, type SystemContext } from "../context";
import { parseInput, Refusal } from "../errors";
import { handlers } from "../routes";
import { readAs, writeAs } from "../services/access";
import { networkOf } from "../services/rateLimits";
import { identityOf } from "../services/sessions";

type AnyHandler = (context: SystemContext, call: object) => unknown;

function bodyReader(route: Route) {
  const anyType = () => true;
  const parser = route.maxBytes
    ? express.raw({ type: anyType, limit: route.maxBytes })
    : route.body && express.json({ type: anyType, limit: route.maxJsonBytes ?? limits.jsonBodyBytes });
  return (request: Request, response: Response) =>
    parser &&
    new Promise<void>((resolve, reject) => {
      parser(request, response, (error?: unknown) => (error ? reject(error) : resolve()));
    });
}

function callOf(route: Route, request: Request, response: Response) {
  const { params } = request;
  if (Object.values(params).some((value) => !/^[\w.-]{1,100}$/.test(String(value))))
    throw new Refusal("not_found");
  return {
    // Ids are stored in lower case, whichever way a client spells its UUIDs.
    params: typeof params.id === "string" ? { ...params, id: params.id.toLowerCase() } : params,
    query: route.query && parseInput(route.query, request.query),
    body: route.maxBytes
      ? (request.body ?? Buffer.alloc(0))
      : route.body && parseInput(route.body, request.body ?? {}),
    get from() {
      return networkOf(request.ip ?? "");
    },
    request,
    response,
  };
}

function serve(
  platform: Platform,
  method: Method,
  route: Route,
  entry: AnyHandler | { slow: AnyHandler },
): RequestHandler {
  const { access } = route;
  const handle = "slow" in entry ? entry.slow : entry;
  const runAs = method === "GET" || "slow" in entry ? readAs : writeAs;
  const readBody = bodyReader(route);

  return async (request, response) => {
    const run = (context: SystemContext) => handle(context, callOf(route, request, response));
    let result: unknown;
    if (access === "public") {
      await readBody(request, response);
      result = await outsideTransaction(platform, run);
    } else {
      // The token comes first, so that a stranger's body is never read.
      const identity = identityOf(platform, request.headers.authorization?.replace(/^Bearer /i, ""));
      await readBody(request, response);
      result = await runAs(platform, identity, access, run);
    }
    if (route.produces) return;
    if (route.response) response.status(route.creates ? 201 : 200).json(result);
    else response.status(204).end();
  };
}

export function mountContract(app: Express, platform: Platform) {
  const parameterCount = (key: string) => key.split(":").length;
  // Fixed paths go first, so that /patients/export is never taken for an id.
  const keys = (Object.keys(handlers) as RouteKey[]).sort((a, b) => parameterCount(a) - parameterCount(b));
  for (const key of keys) {
    const { method, path } = splitRouteKey(key);
    const handler = serve(platform, method, contract[key], handlers[key] as AnyHandler);
    app[method.toLowerCase() as Lowercase<Method>](path, handler);
  }
}
