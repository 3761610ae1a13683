import { errorCodes } from "@shared/api/errors";

const codeByStatus = { 401: "unauthorized", 403: "forbidden", 409: "slot_overlaps", 429: "rate_limited" };

/**
 * `faults.add({match, times, ...})` makes the next requests whose "METHOD /path" matches go wrong:
 * `status` (and `code`) refuses, `delay` waits, `drop` hangs up unheard, `loseReply` works and then hangs up.
 */
export function faultSwitch() {
  let faults = [];
  return {
    add: (fault) => void faults.push({ match: /./, times: 1, ...fault }),
    clear: () => void (faults = []),
    around: (app) => async (request, response) => {
      const fault = faults.find(
        ({ match, times }) => times > 0 && match.test(`${request.method} ${request.url}`),
      );
      if (!fault) return app(request, response);
      fault.times -= 1;
      if (fault.delay) await new Promise((resolve) => setTimeout(resolve, fault.delay));
      if (fault.drop) return request.socket.destroy();
      if (fault.loseReply) response.end = () => request.socket.destroy();
      if (!fault.status) return app(request, response);
      const code = fault.code ?? codeByStatus[fault.status] ?? "internal";
      response.writeHead(fault.status, { "Content-Type": "application/json" });
      response.end(JSON.stringify({ code, message: errorCodes[code][1] }));
    },
  };
}
