import { useMemo, useState } from "react";
import { Platform, View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import { CHART_FONT_SIZE, CHART_HEIGHT, type Drawing, type Ink } from "@shared/adherence/chartShapes";

// In a browser, SVG text would otherwise be set in a serif.
const fontFamily = Platform.select({ web: "system-ui, sans-serif" });

/** A drawing at the width that it is given. `draw` should keep its identity between renders. */
export function Chart({ label, draw }: { label: string; draw: (width: number) => Drawing }) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const drawing = useMemo(() => (width > 0 ? draw(width) : null), [draw, width]);
  const inks: Record<Ink, string> = {
    accent: colors.accent,
    track: colors.track,
    pain: tones.blue.text,
    mark: tones.purple.text,
    label: colors.secondary,
    value: colors.text,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
    >
      {drawing && (
        <Svg width={drawing.width} height={drawing.height} style={{ position: "absolute" }}>
          {drawing.paths.map(
            ({ d, ink, strokeWidth, dashed }, index) =>
              d !== "" && (
                <Path
                  key={index}
                  d={d}
                  fill={strokeWidth ? "none" : inks[ink]}
                  stroke={strokeWidth ? inks[ink] : undefined}
                  strokeWidth={strokeWidth}
                  strokeLinejoin="round"
                  strokeDasharray={dashed ? "3 4" : undefined}
                />
              ),
          )}
          {drawing.labels.map(({ x, y, text, ink, anchor }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              fill={inks[ink]}
              textAnchor={anchor}
              fontSize={CHART_FONT_SIZE}
              fontFamily={fontFamily}
              fontWeight={ink === "value" ? "600" : "400"}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
