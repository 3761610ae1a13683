import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import Constants from "expo-constants";

import { ApiError } from "./apiError";

const storageKey = "serverAddress";

let address = "";

export const canChangeServerAddress: boolean = true;

/** Empty until one is set. */
export const getServerAddress = () => address;

function parseAddress(typed: string) {
  const parts = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(?:\/\S*)?$/i.exec(typed.trim());
  if (!parts) throw new ApiError("server_address_invalid");
  const [, scheme = "https", host, port = ""] = parts;
  const origin = `${scheme}://${host}${port}`.toLowerCase();
  if (origin.startsWith("http:") && !__DEV__) throw new ApiError("server_address_insecure");
  return origin;
}

export async function loadServerAddress() {
  const known = (await AsyncStorage.getItem(storageKey)) ?? Constants.expoConfig?.extra?.serverUrl ?? "";
  try {
    address = parseAddress(known);
  } catch {
    address = "";
  }
}

/** Keeps the address only if our server answers there, so that no password goes to a mistyped one. */
export async function setServerAddress(typed: string) {
  const origin = parseAddress(typed);
  const answer = await axios.get(`${origin}/health`, { timeout: 10_000 }).catch(() => null);
  if (answer?.data?.status !== "ok") throw new ApiError("server_not_found");
  await AsyncStorage.setItem(storageKey, origin);
  address = origin;
}
