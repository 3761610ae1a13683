import type { ImageStyle, StyleProp } from "react-native";

export interface PictureProps {
  uri: string | null;
  /** Stays the same while the address's signature changes. */
  cacheKey?: string;
  contentFit: "contain" | "cover";
  accessibilityLabel?: string;
  style?: StyleProp<ImageStyle>;
  onLoad?: () => void;
  onError?: () => void;
}
