import type { ReactNode } from "react";
import { View } from "react-native";

import { size, space, type Tone } from "@/constants/theme";
import { useIsCramped } from "@/hooks/useIsCramped";
import { makeStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { joinFacts, Text, type Facts } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps {
  title: string;
  facts?: Facts;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** `leading`, `trailing` and `children` are part of the pressed area, so they hold no controls. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
  /** A control at the end, outside the pressed area. It takes the chevron's place. */
  control?: ReactNode;
  /** A hairline above: for every row of a card but the first. */
  divider?: boolean;
  testID?: string;
}

export function Row(props: RowProps) {
  const { title, icon, tone, onPress, leading, trailing, children, control, divider, testID } = props;
  const styles = useStyles();
  const isCramped = useIsCramped();
  const facts = joinFacts(props.facts);
  const Main = onPress ? Touchable : View;
  return (
    <View testID={testID} style={[styles.row, divider && styles.divider]}>
      <Main {...(onPress && { onPress })} style={styles.main}>
        {icon ? !isCramped && <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {facts !== "" && (
            <Text variant="detail" color="secondary">
              {facts}
            </Text>
          )}
          {children}
        </View>
        {trailing}
        {onPress && !control && <Icon name="chevron-right" color="secondary" />}
      </Main>
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  divider: { borderTopWidth: 1, borderTopColor: colors.track },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, gap: 2 },
  control: { flexDirection: "row", alignItems: "center", paddingRight: space.md },
}));
