import { addDays } from "../../dates";

/**
 * The rules once more, slowly and without revisions: a diary with one page per day, on which the plans are
 * written as they stood that evening.
 */
export function referenceDiary(firstDay) {
  const pages = new Map();
  const firstDays = new Map();
  return {
    /** `listed` is what the running plans hold; `dropped` what was removed or ended that day. */
    write(date, listed, dropped) {
      pages.set(date, { listed, dropped });
    },
    begin(itemId, date) {
      firstDays.set(itemId, date);
    },
    figure(from, to, logs) {
      const done = new Set(
        logs
          .filter((log) => !log.undoneAt && !log.skipReason && log.localDate >= firstDays.get(log.planItemId))
          .map((log) => `${log.planItemId} ${log.localDate}`),
      );
      const loads = [];
      let doneCount = 0;
      for (let date = from < firstDay ? firstDay : from; date <= to; date = addDays(date, 1)) {
        const { listed, dropped } = pages.get(date);
        const inForce = [...listed, ...dropped.filter(({ id }) => done.has(`${id} ${date}`))];
        if (inForce.length > 0) loads.push(inForce.reduce((sum, { perWeek }) => sum + perWeek, 0));
        doneCount += [...done].filter((pair) => pair.endsWith(date)).length;
      }
      if (loads.length === 0) return null;
      const exact = (100 * doneCount * loads.length) / loads.reduce((sum, load) => sum + load);
      return Math.min(Math.round(exact), exact < 50 ? 49 : exact < 100 ? 99 : 100);
    },
  };
}
