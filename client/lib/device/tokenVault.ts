import * as SecureStore from "expo-secure-store";

const key = "refreshToken";
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  /** Tells the server how this device keeps its refresh token. */
  headers: {} as Record<string, string>,
  read: async () => (await SecureStore.getItemAsync(key, options)) ?? undefined,
  async write(refreshToken: string | undefined) {
    if (refreshToken) await SecureStore.setItemAsync(key, refreshToken, options);
    else await SecureStore.deleteItemAsync(key, options);
  },
};
