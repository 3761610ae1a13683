/* global jest, test, expect, beforeEach */
import * as Audio from "expo-audio";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { reminders } from "@/lib/device/reminders";
import { loadSounds } from "@/lib/device/sounds";

const words = { title: "Time for your exercises", body: "A few minutes", channel: "Reminders" };
const waiting = new Map();
const waitingDates = () => [...waiting.values()].map(({ trigger }) => trigger?.date).sort();

beforeEach(() => {
  jest.clearAllMocks();
  waiting.clear();
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [...waiting.values()]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    waiting.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => waiting.delete(id));
});

test("reminders are handed to the system by date, on a channel of their own on Android", async () => {
  await reminders.schedule([1000], words);
  expect([...waiting.values()]).toEqual([
    {
      identifier: "reminder/1000",
      content: { title: words.title, body: words.body, sound: true },
      trigger: { type: "date", date: 1000, channelId: "reminders" },
    },
  ]);
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.OS === "android" ? ["reminders"] : []);
});

test("a new schedule changes only what differs", async () => {
  await reminders.schedule([1000, 2000], words);
  await reminders.schedule([2000, 3000], words);
  expect(waitingDates()).toEqual([2000, 3000]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
});

test("a change of language rewords those that wait", async () => {
  await reminders.schedule([1000], words);
  await reminders.schedule([1000], { ...words, title: "Zeit für Ihre Übungen" });
  expect([...waiting.values()].map(({ content }) => content.title)).toEqual(["Zeit für Ihre Übungen"]);
});

test("clearing wins over a schedule that is still being written, and spares other notifications", async () => {
  waiting.set("message/1", { identifier: "message/1", content: {} });
  await Promise.all([reminders.schedule([1000, 2000], words), reminders.clear()]);
  expect([...waiting.keys()]).toEqual(["message/1"]);
});

test("a failure does not stop the next schedule", async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("busy"));
  await expect(reminders.schedule([1000], words)).rejects.toThrow("busy");
  await reminders.schedule([2000], words);
  expect(waitingDates()).toEqual([2000]);
});

test("only a tap on a reminder is reported", () => {
  const listener = jest.fn();
  reminders.onTap(listener);
  const [[tap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  for (const identifier of ["message/1", "reminder/1000"]) tap({ notification: { request: { identifier } } });
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a cue plays from its start, and none once the players are released", async () => {
  const player = Audio.createAudioPlayer();
  const sounds = loadSounds();
  sounds.play("go");
  await Promise.resolve();
  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalledTimes(1);

  sounds.play("stop");
  sounds.release();
  sounds.play("go");
  await Promise.resolve();
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(5);
});
