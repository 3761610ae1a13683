import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { QueryRouteKey, RouteInput, RouteOutput, WriteRouteKey } from "@shared/api";

import type { RequestParts } from "./http";
import { changeHandlers, type ChangeHandler } from "./invalidation";
import { allWrites, useOutbox } from "./outbox/store";
import type { Write, WriteTo } from "./outbox/write";
import { fetchAnswer, isRefusal, queryKeyOf, type Answer } from "./queryCache";
import { queryClient } from "./queryClient";
import { nextStamp } from "./stamps";

export { invalidateRoutes } from "./invalidation";

/**
 * How each kind of queued write changes an answer. After a lost reply the answer may hold the write
 * already, so applying one twice must change nothing more.
 */
export type PendingRules<Key extends QueryRouteKey> = {
  [Route in WriteRouteKey]?: (
    data: RouteOutput<Key>,
    write: WriteTo<Route>,
    input: RouteInput<Key>,
  ) => RouteOutput<Key>;
};

interface QueryRules<Key extends QueryRouteKey> {
  pending?: PendingRules<Key>;
  /** Stands in for the answer when the device has none and the server gives none. */
  whenUnknown?: (input: RouteInput<Key>) => RouteOutput<Key> | undefined;
  onChange?: ChangeHandler;
}

export function defineQuery<Key extends QueryRouteKey>(route: Key, rules: QueryRules<Key> = {}) {
  type Data = RouteOutput<Key>;
  type Input = RouteInput<Key>;
  type Rule = (data: Data, write: Write, input: Input) => Data;
  const pending = (rules.pending ?? {}) as Record<string, Rule | undefined>;
  if (rules.onChange) changeHandlers.set(route, rules.onChange);

  const keyOf = (input?: Input) => queryKeyOf(route, input as RequestParts);
  const cached = (input?: Input) => queryClient.getQueryData<Answer<Data>>(keyOf(input));
  const options = (input?: Input) => ({
    queryKey: keyOf(input),
    queryFn: () => fetchAnswer(route, input as RequestParts) as Promise<Answer<Data>>,
  });
  const missingFrom = (asOf: number, writes: Write[]) =>
    writes.filter((write) => write.route in pending && (write.sentStamp ?? Infinity) > asOf);
  const layOver = (data: Data, writes: Write[], input = {} as Input) =>
    writes.reduce((sum, write) => pending[write.route]?.(sum, write, input) ?? sum, data);

  /** What a screen would show now, if the answer is in memory. */
  function peek(input?: Input) {
    const answer = cached(input);
    return answer && layOver(answer.data, missingFrom(answer.asOf, allWrites()), input);
  }

  return {
    options,
    missingFrom,
    layOver,
    whenUnknown: rules.whenUnknown,
    peek,
    /** A fresh answer, or the device's last one when the server cannot be reached. */
    async fetch(input?: Input) {
      await queryClient.fetchQuery(options(input)).catch((error: unknown) => {
        if (isRefusal(error) || !cached(input)) throw error;
      });
      return peek(input) as Data;
    },
    prefetch: (input?: Input) => queryClient.prefetchQuery(options(input)),
    /** Puts news from the server into the answer. Returns false if a refetch is needed all the same. */
    update(input: Input | undefined, change: (data: Data) => Data) {
      const answer = cached(input);
      const state = queryClient.getQueryState(keyOf(input));
      if (!answer || !state) return false;
      const acknowledged = missingFrom(answer.asOf, allWrites()).filter((write) => write.state === "sent");
      const data = change(layOver(answer.data, acknowledged, input));
      const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
      queryClient.setQueryData(keyOf(input), { data, asOf: nextStamp() }, { updatedAt });
      return state.fetchStatus === "idle" && state.status === "success";
    },
  };
}

export type QueryDefinition<Key extends QueryRouteKey> = ReturnType<typeof defineQuery<Key>>;

interface QueryOptions {
  enabled?: boolean;
  /** Shows the last input's data while the next is loading. */
  keepPrevious?: boolean;
}

/** The server's answer, or the device's copy of it, with this device's queued writes laid over it. */
export function useApiQuery<Key extends QueryRouteKey>(
  definition: QueryDefinition<Key>,
  input?: RouteInput<Key>,
  { enabled = true, keepPrevious }: QueryOptions = {},
) {
  const options = definition.options(input);
  const query = useQuery({
    ...options,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const answer = isRefusal(query.error) ? undefined : query.data;
  // While a failed query is tried again its error is gone, but the screen should stay as it is.
  const isUnknown = !answer && query.errorUpdateCount > 0;
  const writes = useOutbox(useShallow((state) => definition.missingFrom(answer?.asOf ?? 0, state.writes)));
  const inputText = JSON.stringify(input ?? {});
  const answered = answer?.data;

  const data = useMemo(() => {
    const stableInput = JSON.parse(inputText) as RouteInput<Key>;
    const base = isUnknown ? definition.whenUnknown?.(stableInput) : answered;
    return base === undefined ? undefined : definition.layOver(base, writes, stableInput);
  }, [definition, answered, isUnknown, writes, inputText]);

  const error = data === undefined ? query.error : null;
  return {
    data,
    error,
    isPending: data === undefined && !error,
    /** True when `data` rests on `whenUnknown`. */
    isUnknown,
    // A getter, so that only a screen that shows it renders again for each refetch.
    get isFetching() {
      return query.isFetching;
    },
    refetch: query.refetch as () => Promise<unknown>,
  };
}
