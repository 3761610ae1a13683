import type { ErrorRequestHandler } from "express";
import { Refusal } from "../errors";
import type { Log } from "../log";

// From Node, SQLite and PostgreSQL (class 08 is a connection failure, 57P a shutdown).
const diskFull = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const unreachable =
  /^(ECONN\w+|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND|SQLITE_(BUSY|IOERR|CANTOPEN)\w*|S3_5\d\d|08\w{3}|57P\w\w|53300)$/;
// The PostgreSQL driver and fetch give these no code.
const lostConnection =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|fetch failed)/;

/** What to tell the caller about anything thrown. Our own failures are logged, without their details. */
export function refusalFor(error: unknown, log: Log, where: string) {
  if (error instanceof Refusal) return error;
  const {
    status,
    code,
    message = "",
  } = Object(error) as { status?: number; code?: unknown; message?: string };
  // Express and its body parsers mark what the request did wrong.
  if (status === 413) return new Refusal("too_large");
  if (status === 404) return new Refusal("not_found");
  if (status && status >= 400 && status < 500) {
    return new Refusal("invalid_request", {
      message: "The request could not be read: check its address and JSON",
    });
  }
  log.error({ error, where }, "A request failed");
  if (diskFull.test(String(code))) return new Refusal("disk_full");
  return new Refusal(
    unreachable.test(String(code)) || lostConnection.test(message) ? "unavailable" : "internal",
  );
}

export function errorHandler(log: Log): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const refusal = refusalFor(error, log, `${request.method} ${request.route?.path ?? ""}`);
    if (response.headersSent) return void response.destroy();
    if (refusal.details.retryAfterSeconds)
      response.set("Retry-After", String(refusal.details.retryAfterSeconds));
    response.status(refusal.status).set("Cache-Control", "no-store").json(refusal.body);
  };
}
