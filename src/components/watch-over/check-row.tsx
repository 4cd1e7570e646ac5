import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeCheck, type WatchCheck } from "@/components/watch-over/watch-view";
import { type IconName, IconTile } from "@/design-system/atoms/icon";
import { ListRow } from "@/design-system/molecules/list";
import type { Accent } from "@/design-system/tokens";
import type { Formatter } from "@/i18n/formatter";

const TILES: Record<WatchCheck["result"], { name: IconName; accent?: Accent }> = {
  used: { name: "check", accent: "saving" },
  remoteBathOnly: { name: "bathtub", accent: "solar" },
  notUsed: { name: "priority-high", accent: "tank" },
  offline: { name: "cloud-off" },
  dataGap: { name: "cloud-off" },
};

type Props = { check: WatchCheck; formatter: Formatter; now: Date; onPress(): void };

export function CheckRow({ check, formatter, now, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...TILES[check.result]} />}
      title={t(`watchOver.result.${check.result}`)}
      subtitle={describeCheck(t, formatter, check, now)}
      onPress={onPress}
    />
  );
}
