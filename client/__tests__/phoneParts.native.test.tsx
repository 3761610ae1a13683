/* global jest, test, expect */
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createInstance } from "i18next";
import { Platform } from "react-native";

import { OverlayHost } from "@/components/OverlayHost";
import { PickerField } from "@/components/PickerField";
import { Sheet } from "@/components/Sheet";
import { i18n } from "@/lib/i18n";

function pick(label, date) {
  fireEvent.press(screen.getByRole("button", { name: label }));
  if (Platform.OS === "android")
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, date);
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
}

test.each([
  ["date", "2027-01-06", "2027-03-28"],
  ["time", "10:00", "23:45"],
])("the %s picker gives what the phone's clock shows", (mode, value, expected) => {
  const onChange = jest.fn();
  render(<PickerField label="Start" mode={mode} value={value} onChange={onChange} />);
  pick("Start", new Date(2027, 2, 28, 23, 45));
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test("a sheet with unsaved input asks once before it closes", async () => {
  const onClose = jest.fn();
  const page = (visible) => (
    <>
      <Sheet visible={visible} dirty title="Note" onClose={onClose} />
      <OverlayHost />
    </>
  );
  render(page(false));
  screen.rerender(page(true));
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(onClose).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByText("Discard", { includeHiddenElements: true })));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("plurals work without Intl.PluralRules, as on Hermes", async () => {
  const missing = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("not a constructor");
  });
  const fresh = createInstance();
  await fresh.init({ ...i18n.options, lng: "de" });
  expect(fresh.t("auth.unsent", { count: 1 })).toMatch(/^1 Änderung wurde /);
  expect(fresh.t("auth.unsent", { count: 3 })).toMatch(/^3 Änderungen wurden /);
  expect(missing).toHaveBeenCalled();
  missing.mockRestore();
});
