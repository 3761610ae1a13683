export function withTabLock<Result>(name: string, work: () => Promise<Result>) {
  return navigator.locks ? navigator.locks.request(name, work) : work();
}

export function onOtherTabStorage(listener: (key: string, value: string | null) => void) {
  window.addEventListener("storage", ({ key, newValue }) => key && listener(key, newValue));
}
