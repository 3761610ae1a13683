import { fork, type ChildProcess } from "node:child_process";
import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { demoHash } from "@catalogue/demos";
import type { DemoFile } from "@shared/exercises/demoPaths";
import { Refusal } from "../errors";
import { packageRoot, runsFromSource } from "../paths";

export interface DemoOrder {
  exerciseId: string;
  kind: DemoFile;
  file: string;
}

interface Job extends DemoOrder {
  /** Lower goes first. */
  rank: number;
  done: Promise<string>;
  finish(error?: Error): void;
}

export interface DemoGallery {
  /** The file, drawn first if need be. */
  fileOf(exerciseId: string, kind: DemoFile): Promise<string>;
  /** Draws these thumbnails whenever nothing else is wanted. */
  warm(exerciseIds: string[]): Promise<unknown>;
  close(): void;
}

const rank = { still: 0, animation: 1, warming: 2 };
const IDLE_MS = 5000;
const mostPainters = Math.min(3, Math.max(2, availableParallelism() - 1));

function startPainter() {
  const script = runsFromSource ? "server/demoPainter.ts" : "dist/demoPainter.js";
  return fork(path.join(packageRoot, script), {
    cwd: packageRoot,
    execArgv: runsFromSource ? ["--import", "tsx"] : [],
  });
}

/** Draws in child processes: they never hold up a request, and give their memory back when idle. */
export function demoGallery(cacheFolder: string): DemoGallery {
  const jobs = new Map<string, Job>();
  const waiting: Job[] = [];
  const busy = new Map<ChildProcess, Job>();
  const idle = new Map<ChildProcess, NodeJS.Timeout>();

  function release(painter: ChildProcess, error?: Error) {
    busy.get(painter)?.finish(error);
    busy.delete(painter);
    clearTimeout(idle.get(painter));
    idle.delete(painter);
  }

  function takePainter() {
    const [rested] = idle.keys();
    if (rested) {
      release(rested);
      return rested;
    }
    const painter = startPainter();
    const lost = () => {
      release(painter, new Refusal("unavailable"));
      dispatch();
    };
    painter.on("exit", lost).on("error", lost);
    painter.on("message", (succeeded) => {
      release(painter, succeeded ? undefined : new Error("A demo could not be drawn"));
      const retire = () => {
        release(painter);
        painter.kill();
      };
      idle.set(painter, setTimeout(retire, IDLE_MS));
      dispatch();
    });
    return painter;
  }

  function dispatch() {
    waiting.sort((a, b) => a.rank - b.rank);
    // Warming uses one painter, which leaves the others free for whoever is waiting.
    while (waiting[0] && busy.size < (waiting[0].rank === rank.warming ? 1 : mostPainters)) {
      const job = waiting.shift() as Job;
      const painter = takePainter();
      busy.set(painter, job);
      painter.send({ exerciseId: job.exerciseId, kind: job.kind, file: job.file } satisfies DemoOrder);
    }
  }

  function order(exerciseId: string, kind: DemoFile, wantedRank: number) {
    const file = path.join(cacheFolder, "demos", `${exerciseId}.${demoHash(exerciseId)}.${kind}.webp`);
    if (existsSync(file)) return Promise.resolve(file);
    let job = jobs.get(file);
    if (!job) {
      let finish: Job["finish"] = () => undefined;
      const done = new Promise<string>((resolve, reject) => {
        finish = (error) => (error ? reject(error) : resolve(file));
      }).finally(() => jobs.delete(file));
      job = { exerciseId, kind, file, rank: wantedRank, done, finish };
      jobs.set(file, job);
      waiting.push(job);
    }
    job.rank = Math.min(job.rank, wantedRank);
    dispatch();
    return job.done;
  }

  return {
    fileOf: (exerciseId, kind) => order(exerciseId, kind, kind === "animation" ? rank.animation : rank.still),
    warm: (exerciseIds) => Promise.allSettled(exerciseIds.map((id) => order(id, "thumb", rank.warming))),
    close() {
      for (const job of waiting.splice(0)) job.finish(new Refusal("unavailable"));
      for (const painter of [...busy.keys(), ...idle.keys()]) painter.kill();
    },
  };
}
