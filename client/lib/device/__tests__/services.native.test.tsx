import NetInfo from "@react-native-community/netinfo";
import * as Sentry from "@sentry/react-native";
import axios from "axios";
import * as Picker from "expo-image-picker";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";

import { startCrashReports } from "@/lib/crashReports";
import { pickMedia } from "@/lib/pickMedia";
import { getServerAddress, loadServerAddress, setServerAddress } from "@/lib/serverAddress";
import { useSession } from "@/lib/session";

import { localNotifications } from "../localNotifications";
import { watchNetwork } from "../network";
import { tokenVault } from "../tokenVault";

let mockDsn = null;
jest.mock("../crashReportDsn", () => ({ crashReportDsn: async () => mockDsn }));
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), setUser: jest.fn() }));
jest.mock("axios", () => ({ get: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device",
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

describe("the server's address", () => {
  beforeEach(() => axios.get.mockResolvedValue({ data: { status: "ok" } }));
  afterEach(() => (global.__DEV__ = true));

  test("is read as people type or paste it, and remembered", async () => {
    await setServerAddress(" Physio.Example.org/app/ ");
    await loadServerAddress();
    expect(getServerAddress()).toBe("https://physio.example.org");
  });

  test("may be plain HTTP in development, but not in a release", async () => {
    await setServerAddress("http://physio.example.org:3000");
    global.__DEV__ = false;
    await expect(setServerAddress("http://physio.example.org")).rejects.toThrow("server_address_insecure");
    await loadServerAddress();
    expect(getServerAddress()).toBe("");
  });

  test("stays as it was when something else answers there", async () => {
    await setServerAddress("physio.example.org");
    axios.get.mockResolvedValue({ data: "<html>" });
    await expect(setServerAddress("other.example.org")).rejects.toThrow("server_not_found");
    await expect(setServerAddress("not an address")).rejects.toThrow("server_address_invalid");
    expect(getServerAddress()).toBe("https://physio.example.org");
  });

  test("replaces netinfo's own reachability address", async () => {
    await setServerAddress("physio.example.org");
    watchNetwork(() => {});
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe("https://physio.example.org/health");
  });
});

test("the refresh token stays in this device's keychain", async () => {
  await tokenVault.write("secret");
  await tokenVault.write(undefined);
  const options = { keychainAccessible: "this device" };
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("refreshToken", "secret", options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("refreshToken", options);
});

test("a picked clip of 60,000 ms or 100 MB is accepted, and a longer or larger one refused", async () => {
  const pick = (clip) => {
    Picker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///a.mp4", type: "video", ...clip }],
    });
    return pickMedia("video");
  };
  expect(await pick({ duration: 60_000, fileSize: 100_000_000 })).toMatchObject({ durationSec: 60 });
  await expect(pick({ duration: 61_000 })).rejects.toThrow("video_too_long");
  await expect(pick({ duration: 5000, fileSize: 100_000_001 })).rejects.toThrow("file_too_large");
});

test("the notification whose tap started the app is reported", async () => {
  const news = { id: "1", kind: "message", patientId: "2" };
  await localNotifications.raise("New message", news);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const onTap = jest.fn();
  localNotifications.onTap(onTap);
  expect(onTap).toHaveBeenCalledWith(news);
});

test("crash reports start only with a DSN, and hold nothing personal but the user's id", async () => {
  useSession.setState({ user: { id: "user-1", email: "joerg@example.org" } });
  await startCrashReports();
  expect(Sentry.init).not.toHaveBeenCalled();

  mockDsn = "https://key@sentry.example.org/1";
  await startCrashReports();
  expect(Sentry.setUser).toHaveBeenCalledWith({ id: "user-1" });
  const [options] = Sentry.init.mock.lastCall;
  expect(options.maxBreadcrumbs).toBe(0);
  const sent = options.beforeSend({
    message: "Jörg",
    request: { url: "/patients?q=Jörg" },
    breadcrumbs: [{ message: "Jörg" }],
    user: { id: "user-1", username: "Jörg" },
    exception: { values: [{ type: "TypeError", value: "Jörg is not a function" }] },
  });
  expect(JSON.stringify(sent)).not.toContain("Jörg");
  expect(sent).toMatchObject({ user: { id: "user-1" }, exception: { values: [{ type: "TypeError" }] } });
});
