import { pino, type DestinationStream } from "pino";

/** An error's message can quote a row or a query's parameters, so only its kind and place are kept. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = (error.stack ?? "").slice(String(error).length).split("\n");
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    frames: frames.filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)).map((line) => line.trim()),
  };
}

export function createLog(level: string, destination?: DestinationStream) {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: describeError },
    },
    destination,
  );
}

export type Log = ReturnType<typeof createLog>;
