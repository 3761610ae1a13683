export const canChangeServerAddress = false;

/** A browser talks to the server that it loaded the app from. */
export const getServerAddress = () => window.location.origin;

export async function loadServerAddress() {}

export async function setServerAddress(_typed: string) {}
