/* global test, expect */
import { themes } from "@/constants/theme";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.values(themes))("$scheme text has a contrast of 4.5", ({ colors, tones }) => {
  const inks = ["text", "secondary", "accentText", "success", "error"];
  const grounds = ["page", "card", "inset", "accentWash"];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [colors[ink], colors[ground]])),
    ...Object.values(tones).map(({ text, wash }) => [text, wash]),
    [colors.onAccent, colors.accent],
    [colors.onStatus, colors.success],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
