/* global jest, test, expect, afterEach */
import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { reportError } from "@/lib/crashReports";
import { queryClient } from "@/lib/queryClient";
import { useSession } from "@/lib/session";
import { areaOf } from "@/navigation/areas";
import { navigationRef, openTab } from "@/navigation/navigationRef";
import { screens } from "@/navigation/screens";

jest.mock("@/lib/crashReports");
jest.useFakeTimers();

const id = "7b1f6a52-3c1e-4d0a-9b55-0d6f2f4c8e11";
const timeZone = "Europe/Berlin";

function account(role, state) {
  const isReady = state === "ready";
  return {
    id,
    role,
    state,
    email: "sample@example.org",
    displayName: "Sample",
    createdAt: "2027-01-01T08:00:00.000Z",
    mutedNotifications: [],
    practice: isReady
      ? { id, name: "Sample practice", address: "", timeZone, logoPath: null, therapistName: "Sample" }
      : null,
    patient: isReady && role === "patient" ? { id, name: "Sample", timeZone, joinedOn: "2027-01-01" } : null,
    erasureAt: null,
  };
}

const users = [
  null,
  account("therapist", "ready"),
  account("patient", "ready"),
  account("therapist", "no_practice"),
  account("patient", "not_linked"),
  account("patient", "archived"),
];

const reaches = (user, name) => Object.values(areaOf(user)).flat().includes(name);
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

afterEach(() => {
  queryClient.clear();
  jest.mocked(reportError).mockClear();
});

// With no server, so this is each screen as it first appears: its frame, and its loading or offline state.
test.each(Object.keys(screens))("%s opens on a phone", async (name) => {
  const user = users.find((candidate) => reaches(candidate, name));
  expect(user).not.toBeUndefined();
  useSession.setState({ status: user ? "signedIn" : "signedOut", user });
  await screens[name].load();
  render(<App />);
  await settle();

  const params = Object.fromEntries([...screens[name].path.matchAll(/:(\w+)/g)].map(([, key]) => [key, id]));
  act(() => (areaOf(user).tabs.includes(name) ? openTab(name) : navigationRef.navigate(name, params)));
  await settle();

  expect(jest.mocked(reportError).mock.calls).toEqual([]);
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.getAllByRole("heading").length).toBeGreaterThan(0);
});
