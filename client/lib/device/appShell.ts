/** Makes the app's own code available offline. On a phone it already is. */
export function keepAppOffline() {}
