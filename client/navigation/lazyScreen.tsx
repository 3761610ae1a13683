import { createElement, useEffect, useState, type ComponentType } from "react";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { ErrorState, LoadingState } from "@/components/QueryState";

/**
 * Like React.lazy, but without Suspense, which holds a loaded screen back until its fallback has shown
 * for 300 ms. A failed download can also be tried again, which React.lazy does not allow.
 */
export function lazyScreen<Props extends object>(
  path: string,
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loaded: { default: ComponentType<Props> } | undefined;
  const load = async () => (loaded ??= await importScreen());

  function LazyScreen(props: Props) {
    const [module, setModule] = useState(loaded);
    const [hasFailed, setFailed] = useState(false);

    useEffect(() => {
      if (!module && !hasFailed) load().then(setModule, () => setFailed(true));
    }, [module, hasFailed]);

    if (hasFailed) return <ErrorState onRetry={() => setFailed(false)} />;
    if (!module) return <LoadingState />;
    return (
      <ErrorBoundary>
        <module.default {...props} />
      </ErrorBoundary>
    );
  }

  // The navigator passes each screen the params of its own name.
  return { path, load, component: LazyScreen as ComponentType<object> };
}

/** A screen that comes with the app's first download. The getter keeps the other role's code from running. */
export function firstScreen<Props extends object>(path: string, getScreen: () => ComponentType<Props>) {
  function FirstScreen(props: Props) {
    return <ErrorBoundary>{createElement(getScreen(), props)}</ErrorBoundary>;
  }
  return {
    path,
    load: async () => ({ default: getScreen() }),
    component: FirstScreen as ComponentType<object>,
  };
}
