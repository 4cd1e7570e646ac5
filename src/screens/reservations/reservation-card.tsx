import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ErrorNotice } from "@/components/common/error-notice";
import {
  describeNextRun,
  describeRecentSkip,
  describeReservation,
} from "@/components/reservations/reservation-view";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { Card } from "@/design-system/atoms/card";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { Touchable } from "@/design-system/atoms/touchable";
import { Notice } from "@/design-system/molecules/notice";
import { extractValues, type Reservation } from "@/domain/reservations";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";
import { ScaldConfirmation, useScaldTempC } from "@/screens/reservations/scald-confirmation";
import { useSaveReservation } from "@/screens/reservations/use-reservations";

export function ReservationCard({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const formatter = useFormatter();
  const now = useNow();
  const canReachServer = useCanReachServer();
  const save = useSaveReservation(reservation.id);
  const scaldTempC = useScaldTempC(reservation);
  const [isConfirming, setIsConfirming] = useState(false);
  const nextRun = describeNextRun(t, formatter, reservation, now);
  const recentSkip = describeRecentSkip(t, formatter, reservation, now);
  const saveEnabled = (enabled: boolean): void =>
    save.mutate({ ...extractValues(reservation), enabled });

  const summary = (
    <Column gap={2}>
      <Text
        variant="figure"
        color={reservation.enabled && canReachServer ? "textPrimary" : "textSubtle"}
      >
        {reservation.readyAt}
      </Text>
      <Text variant="reading" color="textSubtle">
        {describeReservation(t, heater, reservation)}
      </Text>
      {nextRun !== undefined && <Text variant="caption">{nextRun}</Text>}
    </Column>
  );

  return (
    <Card>
      {heater.canOperate ? (
        <Row>
          <Touchable
            accessibilityHint={t("reservations.form.editTitle")}
            onPress={() => navigation.navigate("ReservationForm", { reservation })}
            style={styles.summary}
          >
            {summary}
          </Touchable>
          <Toggle
            label={t("reservations.toggle", { time: reservation.readyAt })}
            isOn={reservation.enabled}
            isDisabled={save.isPending || !canReachServer}
            onChange={(isOn) =>
              isOn && scaldTempC !== null ? setIsConfirming(true) : saveEnabled(isOn)
            }
          />
        </Row>
      ) : (
        <Row accessible>
          <Column style={styles.summary}>{summary}</Column>
          <Text variant="label" color="textSubtle">
            {t(reservation.enabled ? "reservations.on" : "reservations.off")}
          </Text>
        </Row>
      )}
      {recentSkip !== undefined && <Notice tone="warning" message={recentSkip} />}
      <ErrorNotice error={save.error} />
      {isConfirming && scaldTempC !== null && (
        <ScaldConfirmation
          tempC={scaldTempC}
          onConfirm={() => saveEnabled(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
