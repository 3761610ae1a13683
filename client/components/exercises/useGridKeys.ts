import { useState } from "react";
import { Platform, type TextInputKeyPressEvent } from "react-native";

interface GridKeys {
  count: number;
  columns: number;
  /** `index` is undefined while no arrow was pressed, which means the best match. */
  onEnter: (index: number | undefined, withShift: boolean) => void;
}

/** Lets the arrow keys move through the results while the search field keeps the focus. */
export function useGridKeys({ count, columns, onEnter }: GridKeys) {
  const [cursor, setCursor] = useState<number>();
  const index = cursor !== undefined && count > 0 ? Math.min(cursor, count - 1) : undefined;

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey = false, isComposing } = event.nativeEvent as KeyboardEvent;
    if (isComposing) return;
    // Left and right belong to the text until the grid was entered.
    const sideways = index === undefined ? {} : { ArrowLeft: -1, ArrowRight: 1 };
    const step = ({ ArrowDown: columns, ArrowUp: -columns, ...sideways } as Record<string, number>)[key];
    if (key !== "Enter" && step === undefined) return;
    event.preventDefault();
    if (step === undefined) return onEnter(index, shiftKey);
    const next = index === undefined ? Math.min(step, 0) : Math.min(index + step, count - 1);
    setCursor(next < 0 ? undefined : next);
  }

  function leaveGrid() {
    if (cursor !== undefined) setCursor(undefined);
  }

  // A phone's search key only puts the keyboard away.
  return { activeIndex: index, leaveGrid, onKeyPress: Platform.select({ web: onKeyPress }) };
}
