import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { cueBetween } from "../cues";
import { act, advance, newRun, secondsLeft, setsDone, sideOf } from "../run";

const reps = { sets: 2, holdSeconds: null, restSeconds: 20, side: null };
const holds = { sets: 2, holdSeconds: 10, restSeconds: 20, side: null };

/** A patient with the player open, whose device looks at the clock ten times a second. */
function playing(dose) {
  const player = {
    run: newRun,
    now: 1_000_000,
    heard: [],
    step(ms, action) {
      const before = { run: player.run, now: player.now };
      player.now += ms;
      player.run = action ? act(player.run, dose, action, player.now) : advance(player.run, dose, player.now);
      const cue = cueBetween(before, player, dose);
      if (cue) player.heard.push(cue);
    },
    tap: (type, more) => player.step(0, { type, ...more }),
    watch: (seconds) => Array.from({ length: seconds * 10 }, () => player.step(100)),
    /** Closed, so that only what was stored comes back. */
    beAway(seconds) {
      player.run = JSON.parse(JSON.stringify(player.run));
      player.step(seconds * 1000);
    },
    timer: () => player.run.timer && `${player.run.timer.kind} ${secondsLeft(player.run.timer, player.now)}`,
  };
  return player;
}

describe("repetitions", () => {
  test("a rest follows each set but the last", () => {
    const player = playing(reps);
    player.tap("turnDone");
    expect(player.timer()).toBe("rest 20");
    player.watch(20);
    expect(player.timer()).toBeNull();
    player.tap("turnDone");
    expect(player.run).toEqual({ turnsDone: 2, timer: null, finishedAt: player.now });
    expect(player.heard).toEqual(["stop", "count", "count", "count", "go", "finished"]);
  });

  test("a set on each side counts once both are done", () => {
    const dose = { ...reps, side: "each" };
    const player = playing(dose);
    expect(sideOf(player.run, dose)).toBe("right");
    player.tap("turnDone");
    expect([sideOf(player.run, dose), setsDone(player.run, dose), player.timer()]).toEqual(["left", 0, null]);
    player.tap("turnDone");
    expect([sideOf(player.run, dose), setsDone(player.run, dose)]).toEqual(["right", 1]);
    expect(player.heard).toEqual(["switch", "stop"]);
  });

  test("a rest can be lengthened and ended, and a set taken back", () => {
    const player = playing({ ...reps, restSeconds: null });
    player.tap("setSetsDone", { count: 1 });
    player.tap("moreRest");
    expect(player.timer()).toBe("rest 45");
    player.tap("endRest");
    expect(player.timer()).toBeNull();
    player.tap("setSetsDone", { count: 0 });
    expect(player.run).toEqual(newRun);
  });

  test("finishing early can be taken back with the count intact", () => {
    const player = playing(reps);
    player.tap("turnDone");
    player.tap("finish");
    player.tap("turnDone");
    player.tap("reopen");
    expect(player.run).toEqual({ ...newRun, turnsDone: 1 });
  });
});

describe("holds", () => {
  test("one tap leads through all sets and both sides", () => {
    const player = playing({ ...holds, side: "each" });
    player.tap("start");
    const seen = [5, 10, 5, 10, 20, 10, 5, 10].map((seconds) => {
      const timer = player.timer();
      player.watch(seconds);
      return timer;
    });
    expect(seen.join()).toBe("ready 5,hold 10,switch 5,hold 10,rest 20,hold 10,switch 5,hold 10");
    expect(player.run.finishedAt).toBe(player.now);
    expect(player.heard.filter((cue) => cue !== "count").join()).toBe(
      "go,switch,go,stop,go,switch,go,finished",
    );
  });

  test("without a rest, the next hold is still counted in", () => {
    const player = playing({ ...holds, restSeconds: 0 });
    player.tap("start");
    player.watch(15);
    expect(player.timer()).toBe("ready 5");
  });

  test("timers go on in the background, and give no late cue", () => {
    const player = playing(holds);
    player.tap("start");
    player.watch(6);
    player.heard = [];
    player.beAway(4);
    expect(player.timer()).toBe("hold 5");
    player.beAway(12);
    expect(player.timer()).toBe("rest 13");
    expect(player.heard).toEqual([]);
  });

  test("a hold that nobody heard begin is not counted", () => {
    const player = playing(holds);
    player.tap("start");
    player.watch(6);
    player.beAway(3600);
    expect(player.run).toEqual({ ...newRun, turnsDone: 1 });
  });

  test("a pause keeps the time left, however long it lasts", () => {
    const player = playing(holds);
    player.tap("start");
    player.watch(8);
    player.tap("pause");
    player.beAway(3600);
    player.tap("resume");
    expect(player.timer()).toBe("hold 7");
  });

  test("a clock that is put back does not stretch a hold", () => {
    const player = playing(holds);
    player.tap("start");
    player.watch(6);
    player.beAway(-3600);
    player.watch(10);
    expect(player.timer()).toBe("rest 20");
  });
});

test("whatever is tapped and whenever, the run stays within its dose and can be stored", () => {
  const dose = fc.record({
    sets: fc.integer({ min: 1, max: 4 }),
    holdSeconds: fc.constantFrom(null, 1, 30),
    restSeconds: fc.constantFrom(null, 0, 1, 60),
    side: fc.constantFrom(null, "left", "each"),
  });
  const type = fc.constantFrom(
    "start",
    "turnDone",
    "pause",
    "resume",
    "endRest",
    "moreRest",
    "finish",
    "reopen",
  );
  const steps = fc.array(fc.tuple(fc.integer({ min: -20_000, max: 90_000 }), fc.option(type)), {
    maxLength: 40,
  });
  const staysSound = (dose, steps) => {
    const player = playing(dose);
    for (const [ms, type] of steps) {
      const before = player.run.turnsDone;
      player.step(ms, type && { type });
      expect(player.run.turnsDone).toBeGreaterThanOrEqual(before);
      expect(setsDone(player.run, dose)).toBeLessThanOrEqual(dose.sets);
      if (player.run.timer) expect(setsDone(player.run, dose)).toBeLessThan(dose.sets);
      expect(advance(JSON.parse(JSON.stringify(player.run)), dose, player.now)).toEqual(player.run);
    }
  };
  fc.assert(fc.property(dose, steps, staysSound), { seed: 6, numRuns: 300 });
});
