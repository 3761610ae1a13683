import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { useMe } from "@/hooks/useAccount";
import { areaOf, destinationIcons } from "@/navigation/areas";
import type { ScreenProps } from "@/navigation/types";
import { useBadges } from "@/navigation/useBadges";

export default function MoreScreen({ navigation }: ScreenProps<"More">) {
  const { t } = useTranslation();
  const me = useMe();
  const area = areaOf(me);
  const badges = useBadges(area);

  return (
    <Screen title={t("common.nav.More")} facts={[me?.displayName, me?.practice?.name]}>
      <Card flush>
        {area.more.map((name, index) => (
          <Row
            key={name}
            icon={destinationIcons[name]}
            title={t(`common.nav.${name}`)}
            facts={t(`common.navHint.${name}`)}
            trailing={<Badge count={badges[name]} />}
            divider={index > 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Card>
    </Screen>
  );
}
