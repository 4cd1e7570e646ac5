import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type IconName, IconTile } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { ListRow } from "@/design-system/molecules/list";
import type { Accent } from "@/design-system/tokens";
import { useHasLargeText } from "@/design-system/use-compact-layout";
import type { Schemas } from "@/domain/api-types";

export type HeatingRun = Schemas["HeatingRunResponse"];

const TILES: Record<HeatingRun["kind"], { name: IconName; accent: Accent }> = {
  night: { name: "bedtime", accent: "tank" },
  solar: { name: "wb-sunny", accent: "solar" },
  extra: { name: "local-fire-department", accent: "tank" },
};

type Props = { run: HeatingRun; onPress?(): void };

export function HeatingRunRow({ run, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { startTime, endTime, minutes } = run;
  const hasLargeText = useHasLargeText();
  const kind = t(`usage.runKind.${run.kind}`);
  const duration =
    minutes === null ? t("usage.runUnfinished") : t("common.duration.minutes", { minutes });
  const isDurationTrailing = minutes !== null && !hasLargeText;
  return (
    <ListRow
      leading={<IconTile {...TILES[run.kind]} />}
      title={endTime === null ? t("usage.runFrom", { startTime }) : `${startTime} – ${endTime}`}
      subtitle={isDurationTrailing ? kind : `${kind} · ${duration}`}
      onPress={onPress}
      trailing={isDurationTrailing && <Text variant="reading">{duration}</Text>}
    />
  );
}
