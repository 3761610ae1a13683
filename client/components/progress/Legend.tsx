import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";

export function Legend({ entries }: { entries: ({ symbol: ReactNode; label: string } | false)[] }) {
  return (
    <Stack row wrap style={{ rowGap: 4 }}>
      {entries.map(
        (entry) =>
          entry && (
            <Stack key={entry.label} row gap="xs" style={{ maxWidth: "100%" }}>
              {entry.symbol}
              <Text variant="detail" color="secondary" style={{ flexShrink: 1 }}>
                {entry.label}
              </Text>
            </Stack>
          ),
      )}
    </Stack>
  );
}

export function ChartSymbol({ kind }: { kind: "partial" | "onTarget" | "planChange" }) {
  const { colors, tones } = useTheme();
  return (
    <Svg width={14} height={14}>
      {kind === "partial" && (
        <Path
          d="M1 1h12v12H1ZM1 7l6-6M1 13L13 1M7 13l6-6"
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      )}
      {kind === "onTarget" && <Path d="M0 7h14" stroke={colors.secondary} strokeDasharray="3 2" />}
      {kind === "planChange" && <Path d="M7 11L3 4h8Z" fill={tones.purple.text} />}
    </Svg>
  );
}
