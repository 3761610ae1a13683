import { Platform, type TextStyle } from "react-native";

const light = {
  accent: "#D97706",
  onAccent: "#121212",
  accentText: "#A65B05",
  accentWash: "#FDF6ED",
  page: "#F5F5F7",
  card: "#FFFFFF",
  inset: "#F5F5F5",
  track: "#EEEEEE",
  text: "#1A1A1A",
  secondary: "#6B6B6B",
  divider: "#E0E0E0",
  /** The edge of a tick box or switch, which needs 3:1 against the card. */
  outline: "#8A8A8E",
  success: "#22813A",
  error: "#D32F2F",
  /** A label or tick on a success or error fill. */
  onStatus: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.45)",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  accent: "#D97706",
  onAccent: "#121212",
  accentText: "#D97706",
  accentWash: "#2B2217",
  page: "#121212",
  card: "#1A1A1A",
  inset: "#252525",
  track: "#303030",
  text: "#ECEDEE",
  secondary: "#9BA1A6",
  divider: "#333333",
  outline: "#7C8186",
  success: "#34C759",
  error: "#FF5252",
  onStatus: "#121212",
  scrim: "rgba(0, 0, 0, 0.65)",
};

/** Text on its own wash, for tags, icon tiles and notices. Washes are opaque, so contrast holds anywhere. */
const lightTones = {
  accent: { text: light.accentText, wash: light.accentWash },
  success: { text: "#1C7E46", wash: "#EBF7F0" },
  error: { text: "#BF3F32", wash: "#FCF0EE" },
  neutral: { text: "#5D6D7E", wash: "#F0F2F4" },
  blue: { text: "#2471A4", wash: "#EBF4FB" },
  purple: { text: "#8E44AD", wash: "#F5EEF8" },
  brown: { text: "#9C640C", wash: "#FCF5E8" },
  teal: { text: "#117B66", wash: "#E9F7F4" },
};

export type Tone = keyof typeof lightTones;

const darkTones: typeof lightTones = {
  accent: { text: "#E8922B", wash: dark.accentWash },
  success: { text: "#4CD47A", wash: "#1B2C21" },
  error: { text: "#FF8578", wash: "#33201E" },
  neutral: { text: "#AEB8C2", wash: "#282B2E" },
  blue: { text: "#6DB6E8", wash: "#1C2832" },
  purple: { text: "#C99BE0", wash: "#2A2130" },
  brown: { text: "#E0B060", wash: "#2D261A" },
  teal: { text: "#4FD0B5", wash: "#192C28" },
};

export const themes = {
  light: { scheme: "light", colors: light, tones: lightTones },
  dark: { scheme: "dark", colors: dark, tones: darkTones },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 16, sheet: 20, round: 999 } as const;

export const size = {
  target: 44,
  field: 48,
  button: 52,
  chip: 40,
  row: 60,
  iconTile: 40,
  icon: 20,
  tabIcon: 24,
  sidebar: 232,
  formWidth: 560,
  readableWidth: 840,
  wideFrom: 900,
} as const;

export const shadow = {
  card: "0 2px 8px rgba(0, 0, 0, 0.06)",
  floating: "0 4px 16px rgba(0, 0, 0, 0.2)",
} as const;

// A browser paints before the fonts arrive, and needs a fallback until then.
const fallback = Platform.select({ web: ", system-ui, sans-serif", default: "" });
export const fonts = {
  semiBold: `Montserrat_600SemiBold${fallback}`,
  bold: `Montserrat_700Bold${fallback}`,
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, fontVariant: ["tabular-nums"] },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 23 },
  row: { fontSize: 15, lineHeight: 20 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  detail: { fontSize: 13, lineHeight: 18 },
  caps: { fontSize: 13, lineHeight: 18, fontWeight: "600", letterSpacing: 0.6, textTransform: "uppercase" },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
