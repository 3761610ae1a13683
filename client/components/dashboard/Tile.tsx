import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space, type Tone } from "@/constants/theme";

export interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Undefined until it is known, which must not read as zero. */
  count: number | undefined;
  onPress: () => void;
}

export function Tile({ icon, tone, label, count, onPress }: TileProps) {
  return (
    <Card
      onPress={onPress}
      aria-label={count === undefined ? label : `${count} ${label}`}
      style={styles.tile}
    >
      <Stack row>
        <IconTile icon={icon} tone={tone} />
        <Text variant="figure">{`${count ?? "–"} `}</Text>
      </Stack>
      <Text variant="row" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: space.sm } });
