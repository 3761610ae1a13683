import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 340;

/** On the smallest phones and with large text, words need a whole line and cannot stand beside a picture. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
