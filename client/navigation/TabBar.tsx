import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/Badge";
import { Frosted } from "@/components/Frosted";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

import { destinationIcons, type Area } from "./areas";
import type { TabName } from "./types";
import { useBadges } from "./useBadges";

export function TabBar({ area, state, navigation, insets }: BottomTabBarProps & { area: Area }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = useBadges(area);

  return (
    <View
      role="navigation"
      aria-label={t("common.nav.main")}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Frosted />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.nav.${name}`);
          const count = badges[name];
          const isOpen = index === state.index;
          const ink = isOpen ? "accentText" : "secondary";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isOpen}
              aria-label={count ? t("common.withNew", { label, count }) : label}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                if (!isOpen) navigation.navigate(name, route.params);
              }}
            >
              <View>
                <Icon name={destinationIcons[name]} size={size.tabIcon} color={ink} />
                <Badge count={count} style={styles.badge} />
              </View>
              <Text
                variant="tag"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={!isOpen && styles.resting}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: { flexDirection: "row" },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 58,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
  resting: { fontWeight: "400" },
  badge: { position: "absolute", top: -6, left: 14 },
}));
