import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { HeatingRunRow } from "@/components/usage/heating-run-row";
import { describeLitres, type UsageDay } from "@/components/usage/usage-view";
import { IconTile } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import type { Formatter } from "@/i18n/formatter";

export function SelectionTitle(props: { title: string; reading: string }): ReactElement {
  return (
    <Row isSpread style={styles.title}>
      <Text role="heading" variant="strong">
        {props.title}
      </Text>
      <Text variant="reading">{props.reading}</Text>
    </Row>
  );
}

type Props = { day: UsageDay; gapHourCount: number; isEstimated: boolean; formatter: Formatter };

export function DayDetails({ day, gapHourCount, isEstimated, formatter }: Props): ReactElement {
  const { t } = useTranslation();
  if (day.hotWaterL === null) return <Notice icon="cloud-off" message={t("usage.gapNote")} />;
  const renderLitres = (litres: number): ReactElement => (
    <Text variant="reading">{describeLitres(t, formatter, litres, isEstimated)}</Text>
  );
  return (
    <>
      {day.isAway && <Notice icon="luggage" message={t("usage.awayNote")} />}
      {gapHourCount > 0 && (
        <Notice icon="cloud-off" message={t("usage.partialNote", { count: gapHourCount })} />
      )}
      <ListGroup>
        {day.heatingRuns.map((run) => (
          <HeatingRunRow key={run.id} run={run} />
        ))}
        {day.heatingRuns.length === 0 && (
          <ListRow leading={<IconTile name="bedtime" />} title={t("usage.noHeating")} />
        )}
        {day.bathCount > 0 && (
          <ListRow
            leading={<IconTile name="bathtub" accent="bath" />}
            title={t("usage.baths", { count: day.bathCount })}
            trailing={renderLitres(day.bathL)}
          />
        )}
        <ListRow
          leading={<IconTile name="shower" accent="bath" />}
          title={t("usage.taps")}
          trailing={renderLitres(day.hotWaterL - day.bathL)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexWrap: "wrap", rowGap: 2, paddingHorizontal: 2, paddingTop: 6 },
});
