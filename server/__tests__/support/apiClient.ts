import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { contract } from "@shared/api";
import { fillPath, splitRouteKey } from "@shared/api/paths";

export const PASSWORD = "a made-up password";

export const samplePractice = {
  name: "Sample Practice",
  address: "Beispielweg 1\n12345 Musterstadt",
  taxId: "DE000000000",
  defaultTaxRate: 19,
  invoicePrefix: "PT",
  timeZone: "Europe/Berlin",
};

/** Calls routes by their contract key. Every answer is held to the contract, so an unlisted field fails. */
export function apiClient(url, accessToken) {
  const client = {
    url,
    accessToken,
    /** The whole response, whatever its status. */
    async request(key, { params, query, body, headers } = {}) {
      const { method, path } = splitRouteKey(key);
      const pending = supertest(client.url)
        [method.toLowerCase()](fillPath(path, params))
        .query(query ?? {});
      if (client.accessToken) pending.auth(client.accessToken, { type: "bearer" });
      if (body instanceof Uint8Array) pending.type("application/octet-stream");
      const response = await pending
        .set(headers ?? {})
        .send(body instanceof Uint8Array ? Buffer.from(body) : body);
      const schema = contract[key].response;
      if (response.ok && schema) assert.deepEqual(response.body, schema.parse(response.body));
      return response;
    },
    /** The body of an answer that must succeed. */
    async call(key, input) {
      const response = await client.request(key, input);
      assert.ok(response.ok, `${key} answered ${response.status} ${response.text}`);
      return response.body;
    },
    /** An answer in short, such as "404 not_found". */
    async refusal(key, input) {
      const response = await client.request(key, input);
      return `${response.status} ${response.body.code}`;
    },
    /** For tests that move the clock past the access token's 15 minutes. */
    async signInAgain() {
      const session = await client.call("POST /auth/login", {
        body: { email: client.email, password: PASSWORD },
      });
      return Object.assign(client, session);
    },
    async upload(bytes, contentType, more = {}) {
      const { id } = await client.call("POST /media/uploads", {
        body: { contentType, size: bytes.length, ...more },
      });
      for (let offset = 0; offset < bytes.length; offset += 2 ** 20) {
        const chunk = {
          body: bytes.subarray(offset, offset + 2 ** 20),
          headers: { "Upload-Offset": offset },
        };
        await client.call("PUT /media/uploads/:id", { params: { id }, ...chunk });
      }
      return { id, ...(await client.call("POST /media/uploads/:id/complete", { params: { id } })) };
    },
  };
  return client;
}

/** Made-up people on the server at this address, each as an API client with `email`, `password` and `user`. */
export function people(url) {
  async function newAccount(role, fields = {}) {
    const body = {
      email: `${role}-${randomUUID().slice(0, 8)}@example.org`,
      password: PASSWORD,
      role,
      displayName: `Sample ${role}`,
      acceptPrivacy: true,
      ...fields,
    };
    const client = apiClient(url);
    return Object.assign(client, await client.call("POST /auth/signup", { body }), {
      email: body.email,
      password: body.password,
    });
  }

  async function newTherapist(practiceFields = {}) {
    const client = await newAccount("therapist");
    const practice = await client.call("PUT /practice", { body: { ...samplePractice, ...practiceFields } });
    return Object.assign(client, { practice });
  }

  /** A patient who has joined; `id` is their record's. */
  async function newPatient(therapist, { timeZone = "Europe/Berlin", ...fields } = {}) {
    const body = { name: "Erika Beispiel", birthDate: "1954-02-28", ...fields };
    const { id, inviteCode } = await therapist.call("POST /patients", { body });
    const client = await newAccount("patient");
    const user = await client.call("POST /join", { body: { code: inviteCode, timeZone } });
    return Object.assign(client, { id, user });
  }

  return { guest: apiClient(url), newAccount, newTherapist, newPatient };
}
