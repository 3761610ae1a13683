/** The refresh token is an HttpOnly cookie, which no script can read. */
export const tokenVault = {
  headers: { "X-Token-Transport": "cookie" },
  read: async () => undefined,
  async write() {},
};
