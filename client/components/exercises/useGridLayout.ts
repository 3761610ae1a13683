import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

import { space } from "@/constants/theme";

const leastHeightForTiles = 760;
const leastWidthForTiles = 350;

/** Tiles where at least six fit; rows on a small phone, in a narrow pane and with large text. */
export function useGridLayout() {
  const window = useWindowDimensions();
  // The height at the start, since a browser's shrinks when the keyboard opens.
  const [height] = useState(window.height);
  const [width, setWidth] = useState(0);
  const isBroad = width >= 700;
  const asRows =
    width < leastWidthForTiles || window.fontScale > 1.3 || (height < leastHeightForTiles && !isBroad);
  const room = width - 2 * space.md;
  const columns = asRows ? 1 : Math.floor(room / (isBroad ? 200 : 160));
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    // A screen that is covered by another measures nothing.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  };
  return { isMeasured: width > 0, isBroad, asRows, columns, onLayout };
}
