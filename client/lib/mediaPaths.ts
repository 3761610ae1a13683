const privateFolder = "/media/files/";

/** A file has its upload's id, so its path is known before it is sent. */
export const uploadedPath = (uploadId: string) => privateFolder + uploadId;

/** The path without its signature, which changes while the file stays the same. */
export const unsignedPath = (path: string) => path.split("?")[0] ?? path;

export const uploadIdOf = (path: string) =>
  path.startsWith(privateFolder) ? unsignedPath(path).slice(privateFolder.length) : undefined;

/** The browser cache that the app fills and the service worker reads. */
export const keptMediaCache = "kept-media";
