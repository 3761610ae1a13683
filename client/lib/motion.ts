import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

const useNativeDriver = Platform.OS !== "web";

let isReduced = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (isReduced = enabled));
AccessibilityInfo.addEventListener("reduceMotionChanged", (enabled) => (isReduced = enabled));

export const prefersReducedMotion = () => isReduced;

export function easeTo(value: Animated.Value, toValue: number, duration = 200) {
  if (isReduced) return value.setValue(toValue);
  Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver }).start();
}

export function springTo(value: Animated.Value, toValue: number) {
  if (isReduced) return;
  Animated.spring(value, { toValue, speed: 40, bounciness: 6, useNativeDriver }).start();
}
