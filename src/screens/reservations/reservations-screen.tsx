import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddReservationCard } from "@/components/reservations/add-reservation-card";
import { useAvailability, useHeater } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { Notice } from "@/design-system/molecules/notice";
import { hasCapability } from "@/domain/heater";
import type { Reservation } from "@/domain/reservations";
import { useCanReachServer } from "@/screens/hooks/use-can-reach-server";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";
import { ReservationCard } from "@/screens/reservations/reservation-card";
import { useReservations } from "@/screens/reservations/use-reservations";

const CARD_HEIGHT = 112;

export function ReservationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReservations();
  const skeleton = [0, 1].map((index) => <Skeleton key={index} height={CARD_HEIGHT} />);
  return (
    <StackPage title={t("reservations.title")} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={skeleton}>
        {(reservations) => <ReservationList reservations={reservations} />}
      </QueryContent>
    </StackPage>
  );
}

function ReservationList({ reservations }: { reservations: Reservation[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const canReachServer = useCanReachServer();
  const isHeaterOffline = useAvailability() === "heaterOffline";
  const canFill = hasCapability(heater, "fillBath");
  const canAdd = heater.canOperate && canFill;
  const maxCount = heater.rules.maxReservationCount;
  const isFull = reservations.length >= maxCount;
  const hasEnabled = reservations.some((reservation) => reservation.enabled);
  const openForm = (): void => navigation.navigate("ReservationForm", {});

  if (reservations.length === 0) {
    const readOnlyKey = canFill ? "reservations.emptyReadOnly" : "reservations.panel";
    return (
      <EmptyState
        icon="schedule"
        accent="bath"
        title={t("reservations.emptyTitle")}
        message={t(canAdd ? "reservations.empty" : readOnlyKey)}
      >
        {canAdd && (
          <Button
            icon="add"
            label={t("reservations.add")}
            isDisabled={!canReachServer}
            onPress={openForm}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      {heater.canOperate && <Text color="textSubtle">{t("reservations.intro")}</Text>}
      {isHeaterOffline && hasEnabled && (
        <Notice tone="warning" icon="power-off" message={t("reservations.heaterOffline")} />
      )}
      {reservations.map((reservation) => (
        <ReservationCard key={reservation.id} reservation={reservation} />
      ))}
      {canAdd && (
        <AddReservationCard
          count={reservations.length}
          max={maxCount}
          isDisabled={isFull || !canReachServer}
          onPress={openForm}
        />
      )}
      {canAdd && isFull && <Notice message={t("errors.reservationLimitReached")} />}
      {canAdd && hasEnabled && (
        <Notice icon="bathtub" message={t("reservations.form.plugReminder")} />
      )}
      {!heater.canOperate && <Notice icon="visibility" message={t("home.viewOnly")} />}
    </>
  );
}
