import axios, { type AxiosResponse } from "axios";

import type { RouteKey, RouteOutput } from "@shared/api";
import { fillPath, splitRouteKey } from "@shared/api/paths";

import { ApiError } from "./apiError";
import { reportReachable, reportUnreachable } from "./connectivity";
import { tokenVault } from "./device/tokenVault";
import { getServerAddress } from "./serverAddress";

export interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export interface RequestOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Gets the share of the body that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

const usualTimeoutMs = 20_000;
const bytesTimeoutMs = 120_000;

function refusalOf({ status, data }: AxiosResponse) {
  if (typeof data?.code === "string") return new ApiError(data.code, status, data.fields);
  // Not our server's words: a proxy or a hotel's sign-in page stands in the way.
  return status === 413 ? new ApiError("too_large", status) : new ApiError("offline");
}

/** One request, with no sign-in of its own. Its outcome also tells whether the app is online. */
export async function sendRequest<Key extends RouteKey>(
  key: Key,
  { params, query, body }: RequestParts = {},
  { headers, timeoutMs, onProgress }: RequestOptions = {},
): Promise<RouteOutput<Key>> {
  if (!getServerAddress()) throw new ApiError("server_address_missing");
  const { method, path } = splitRouteKey(key);
  const isBytes = body instanceof Uint8Array;
  const response = await axios
    .request({
      method,
      url: getServerAddress() + fillPath(path, params),
      params: query,
      data: isBytes ? (body.byteLength === body.buffer.byteLength ? body : body.slice()).buffer : body,
      headers: {
        ...(isBytes && { "Content-Type": "application/octet-stream" }),
        ...tokenVault.headers,
        ...headers,
      },
      timeout: timeoutMs ?? (isBytes ? bytesTimeoutMs : usualTimeoutMs),
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      validateStatus: null,
    })
    .catch(() => null);

  const isPage = String(response?.headers["content-type"]).startsWith("text/html");
  if (response && response.status < 300 && !isPage) {
    reportReachable();
    return response.status === 204 ? (undefined as RouteOutput<Key>) : response.data;
  }
  const error = response ? refusalOf(response) : new ApiError("offline");
  if (error.code === "offline" || error.status >= 500) reportUnreachable();
  else reportReachable();
  throw error;
}
