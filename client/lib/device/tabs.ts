/** Runs the work while no other tab runs work of this name. A phone has no other tabs. */
export const withTabLock = <Result>(_name: string, work: () => Promise<Result>) => work();

/** Reports what another tab wrote to AsyncStorage. */
export function onOtherTabStorage(_listener: (key: string, value: string | null) => void) {}
