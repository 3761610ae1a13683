/* global jest, test, expect, beforeEach, afterEach */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import * as Notifications from "expo-notifications";

import { App } from "@/App";
import { logbookQuery } from "@/hooks/useCompletions";
import { currentDateIn } from "@/hooks/useLocalDate";
import { plansQuery } from "@/hooks/usePlans";
import { useReminderChoice } from "@/hooks/useReminders";
import { allWrites, outboxStorage } from "@/lib/outbox/store";
import { queryClient } from "@/lib/queryClient";
import { useSession } from "@/lib/session";
import { screens } from "@/navigation/screens";
import { item, patientStory } from "@shared/adherence/__tests__/patientStory";

jest.mock("@/lib/crashReports");
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("@/lib/ids", () => ({ newId: jest.requireActual("node:crypto").randomUUID }));
jest.useFakeTimers({ now: new Date(2027, 2, 1, 9) });

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const logs = () =>
  allWrites()
    .filter(({ route }) => route === "POST /completions")
    .map(({ body }) => body);

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0.5);
}

/** With no server, so the device has only what it kept. */
beforeEach(async () => {
  jest.clearAllMocks();
  const story = patientStory(currentDateIn());
  story.save({
    items: [item("hold", 7, { sets: 1, reps: null, holdSeconds: 10, side: "each", note: "Slowly" })],
  });
  const keep = (query, input, data) =>
    queryClient.setQueryData(query.options(input).queryKey, { data, asOf: 0 });
  keep(plansQuery, { query: { patientId: "patient" } }, story.plans);
  keep(logbookQuery, { params: { id: "patient" } }, { logs: [] });
  await AsyncStorage.clear();
  await outboxStorage.open("user");
  const user = {
    id: "user",
    role: "patient",
    state: "ready",
    mutedNotifications: [],
    patient: { id: "patient" },
  };
  useSession.setState({ status: "signedIn", user });
  await screens.Player.load();
  render(<App />);
  await pass(0.1);
});

afterEach(() => queryClient.clear());

test("a hold is timed on both sides with its sounds, on a screen that stays awake, and logged", async () => {
  expect(useKeepAwake).not.toHaveBeenCalled();
  await press("button", "Start exercises");
  expect(useKeepAwake).toHaveBeenCalled();
  await press("button", "Start timer");
  await pass(15);
  expect(screen.getByText("Change sides")).toBeTruthy();
  await pass(15);
  // Four timers, each with three counts and an end.
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(16);

  await press("radio", "Pain 2");
  await press("button", "Save");
  expect(logs()).toMatchObject([{ planItemId: "hold", localDate: "2027-03-01", painScore: 2 }]);
  expect(screen.getByText("Done for today")).toBeTruthy();
});

test("a tick takes away the day's reminder and leaves tomorrow's", async () => {
  const [tonight, tomorrow] = [1, 2].map((day) => `reminder/${new Date(2027, 2, day, 18).getTime()}`);
  const scheduled = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  act(() => useReminderChoice.setState({ isOn: true }));
  await pass(2);
  expect(
    scheduled()
      .slice(0, 2)
      .map(({ identifier }) => identifier),
  ).toEqual([tonight, tomorrow]);

  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(scheduled());
  await press("checkbox", /^Done: /);
  await pass(2);
  expect(logs()).toHaveLength(1);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[tonight]]);
});
