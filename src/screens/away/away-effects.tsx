import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import type { AwayDates } from "@/domain/away";
import { addLocalDays } from "@/domain/local-date";
import { useReservations } from "@/screens/reservations/use-reservations";

type Props = { dates: AwayDates; hasStarted: boolean };

/** What an away stop on `dates` changes. */
export function AwayEffects({ dates: { start, end }, hasStarted }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { hasSolar } = useHeater();
  const count = useReservations().data?.filter((item) => item.enabled && item.repeatDaily).length;
  const dayAfterReturn = formatDate(addLocalDays(end, 1));
  const tense = hasStarted ? "current" : "upcoming";
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile name="local-fire-department" accent="tank" />}
        title={t("away.effects.returnTitle")}
        subtitle={t("away.effects.return", {
          date: start === end ? dayAfterReturn : formatDate(end),
        })}
      />
      <ListRow
        leading={<IconTile name="schedule" accent="bath" />}
        title={t(`away.effects.reservations.${tense}`)}
        subtitle={
          count
            ? t("away.effects.resume", { count, date: dayAfterReturn })
            : t("away.effects.resumeAll", { date: dayAfterReturn })
        }
      />
      {hasSolar && (
        <ListRow
          leading={<IconTile name="wb-sunny" accent="solar" />}
          title={t(`away.effects.solar.${tense}`)}
        />
      )}
    </ListGroup>
  );
}
