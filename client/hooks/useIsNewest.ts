import { useEffect, useId } from "react";
import { create } from "zustand";

/** Makes a hook that tells whether its caller is the last one mounted of all that use the hook. */
export function makeUseIsNewest() {
  const useMounted = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useIsNewest() {
    const id = useId();
    useEffect(() => {
      useMounted.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useMounted.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useMounted(({ ids }) => ids.at(-1) === id || !ids.includes(id));
  };
}
