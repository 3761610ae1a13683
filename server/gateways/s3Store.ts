import { openAsBlob } from "node:fs";
import { Readable } from "node:stream";
import type { ReadableStream } from "node:stream/web";
import { AwsClient } from "aws4fetch";
import type { Config } from "../config";
import type { MediaStore } from "./mediaStore";

/** Our keys hold only letters, digits, hyphens and slashes, so they need no XML unescaping. */
const valuesIn = (xml: string, tag: string) =>
  [...xml.matchAll(new RegExp(`<${tag}>([^<]+)</${tag}>`, "g"))].map(([, value = ""]) => value);

/** Any S3-compatible store; `bucketUrl` is the bucket's own address. */
export function s3Store(bucketUrl: string, config: Config): MediaStore {
  const bucket = bucketUrl.replace(/\/$/, "");
  const client = new AwsClient({
    service: "s3",
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY ?? "",
    secretAccessKey: config.S3_SECRET_KEY ?? "",
    retries: 4,
  });

  async function send(method: string, path: string, init: RequestInit = {}) {
    const response = await client.fetch(`${bucket}/${path}`, { ...init, method, redirect: "error" });
    if (response.ok) return response;
    await response.body?.cancel();
    const code = response.status === 404 ? "ENOENT" : `S3_${response.status}`;
    throw Object.assign(new Error(`The media store answered ${response.status}`), { code });
  }

  async function change(method: "PUT" | "DELETE", key: string, body?: Uint8Array | Blob) {
    await (await send(method, key, { body: body as BodyInit })).arrayBuffer();
  }

  async function list(folder: string) {
    const keys: string[] = [];
    for (;;) {
      const query = new URLSearchParams({ "list-type": "2", prefix: `${folder}/` });
      if (keys.length > 0) query.set("start-after", keys.at(-1) ?? "");
      const page = await (await send("GET", `?${query}`)).text();
      keys.push(...valuesIn(page, "Key"));
      if (valuesIn(page, "IsTruncated")[0] !== "true") return keys;
    }
  }

  return {
    put: (key, bytes) => change("PUT", key, bytes),
    putFile: async (key, file) => change("PUT", key, (await openAsBlob(file)) as Blob),
    async read(key, range) {
      const { body } = await send("GET", key, {
        headers: range && { Range: `bytes=${range.start}-${range.end}` },
      });
      return Readable.fromWeb(body as ReadableStream);
    },
    list,
    remove: (key) => change("DELETE", key),
    async removeFolder(folder) {
      for (const key of await list(folder)) await change("DELETE", key);
    },
  };
}
