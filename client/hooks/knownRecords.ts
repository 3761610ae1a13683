import { isWriteTo } from "@/lib/outbox";
import { allWrites } from "@/lib/outbox/store";
import type { Answer } from "@/lib/queryCache";
import { queryClient } from "@/lib/queryClient";
import type { QueryRouteKey, WriteRouteKey } from "@shared/api";

// Without a connection, a record that was only ever seen in a list, or only just made, must still open.

export function knownFromLists<Item extends { id: string }>(route: QueryRouteKey, id: string) {
  const answers = queryClient.getQueriesData<Answer<Item[]>>({ queryKey: [route] });
  const newestFirst = answers.flatMap(([, answer]) => answer ?? []).sort((a, b) => b.asOf - a.asOf);
  return newestFirst.flatMap(({ data }) => data).find((item) => item.id === id);
}

export function queuedCreate<Key extends WriteRouteKey>(route: Key, id: string) {
  const write = allWrites().find((queued) => queued.recordId === id && queued.route === route);
  return write && isWriteTo(write, route) ? write : undefined;
}
