/** Any host but Sentry's own counts as self-hosted. */
export function sentryIsOutsideEu(dsn: string) {
  const { hostname } = new URL(dsn);
  return /(^|\.)(get)?sentry\.(io|com)$/.test(hostname) && !hostname.endsWith(".de.sentry.io");
}
