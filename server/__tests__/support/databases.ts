import { randomUUID } from "node:crypto";
import pg from "pg";

const postgresUrl = process.env.TEST_DATABASE_URL;

/** For `describe.each(databases)`. PostgreSQL takes part when TEST_DATABASE_URL names a server. */
export const databases = postgresUrl ? ["sqlite", "postgres"] : ["sqlite"];

async function run(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function emptyPostgres() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await run(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
