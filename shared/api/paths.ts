import type { Method } from "./route";

export function splitRouteKey(key: string) {
  const [method, path] = key.split(" ") as [Method, string];
  return { method, path };
}

export function fillPath(path: string, params: Record<string, string> = {}) {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
}
