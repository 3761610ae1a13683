import { z } from "zod";
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from "zod-openapi";
import { contract } from "@shared/api";
import { splitRouteKey } from "@shared/api/paths";
import type { Route } from "@shared/api/route";
import { version } from "../package.json";

const json = (schema: z.ZodType) => ({ "application/json": { schema } });
const bytes = (type: string) => ({ [type]: { schema: { type: "string", format: "binary" } as const } });

const refusal = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: "Error" });

function operationOf(path: string, route: Route): ZodOpenApiOperationObject {
  const params = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  const answer = route.produces ? bytes(route.produces) : route.response && json(route.response);
  const body = route.maxBytes ? bytes("application/octet-stream") : route.body && json(route.body);
  return {
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: route.access === "public" ? [] : [{ bearer: [] }],
    requestParams: { path: z.object(Object.fromEntries(params)), ...(route.query && { query: route.query }) },
    requestBody: body && { content: body },
    responses: {
      [route.creates ? 201 : answer ? 200 : 204]: { description: "Success", content: answer },
      default: { description: "A refusal", content: json(refusal) },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const [key, route] of Object.entries<Route>(contract)) {
  const { method, path } = splitRouteKey(key);
  const template = path.replace(/:(\w+)/g, "{$1}");
  paths[template] = { ...paths[template], [method.toLowerCase()]: operationOf(path, route) };
}

export const openApiDocument = createDocument({
  openapi: "3.1.0",
  info: { title: "Physio Practice", version },
  components: { securitySchemes: { bearer: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
  paths,
});
