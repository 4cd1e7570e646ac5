import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { describeSavedReservation } from "@/components/reservations/reservation-view";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { useRequestPushPermission } from "@/composition/use-push-permission";
import { useToast } from "@/design-system/molecules/toast";
import type { Reservation, ReservationValues } from "@/domain/reservations";

const RESOURCE = "reservations";
const LIST_PATH = "/heaters/{heater_id}/reservations";
const ITEM_PATH = "/heaters/{heater_id}/reservations/{reservation_id}";

export function useReservations(): UseQueryResult<Reservation[]> {
  const { api } = useContainer();
  const { id } = useHeater();
  return useQuery({
    queryKey: getHeaterQueryKey(id, RESOURCE),
    meta: { isPersisted: true },
    queryFn: async () => (await api.get(LIST_PATH, { path: { heater_id: id } })).items,
  });
}

/** Adds a reservation when `reservationId` is undefined. */
export function useSaveReservation(
  reservationId: string | undefined,
): UseMutationResult<Reservation, Error, ReservationValues> {
  const { t } = useTranslation();
  const { api, services } = useContainer();
  const formatter = useFormatter();
  const showToast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const { id, rules } = useHeater();
  const path = { heater_id: id };
  return useMutation({
    mutationFn: (body) =>
      reservationId === undefined
        ? api.post(LIST_PATH, { path, body })
        : api.put(ITEM_PATH, { path: { ...path, reservation_id: reservationId }, body }),
    onSuccess(saved) {
      showToast(describeSavedReservation(t, formatter, rules, saved, services.device.getNow()));
      if (saved.enabled) requestPushPermission();
    },
    onSettled: useRefreshReservations(),
  });
}

export function useDeleteReservation(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const { api } = useContainer();
  const showToast = useToast();
  const { id } = useHeater();
  return useMutation({
    mutationFn: (reservationId) =>
      api.delete(ITEM_PATH, { path: { heater_id: id, reservation_id: reservationId } }),
    onSuccess: () => showToast(t("reservations.deleted")),
    onSettled: useRefreshReservations(),
  });
}

/** A request without an answer may have been applied, so a failure refreshes the list too. */
function useRefreshReservations(): () => Promise<void> {
  const { queryClient } = useContainer();
  const queryKey = getHeaterQueryKey(useHeater().id, RESOURCE);
  return () => queryClient.invalidateQueries({ queryKey });
}
