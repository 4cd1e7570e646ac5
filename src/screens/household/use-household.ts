import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getHeaterQueryKey } from "@/composition/query-client";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import type { Schemas } from "@/domain/api-types";
import { hasPermission } from "@/domain/heater";

export function useMembers(): UseQueryResult<Schemas["MemberList"]> {
  const { api } = useContainer();
  const { id } = useHeater();
  return useQuery({
    queryKey: getHeaterQueryKey(id, "members"),
    queryFn: () => api.get("/heaters/{heater_id}/members", { path: { heater_id: id } }),
    meta: { isPersisted: true },
  });
}

/** Has data for the owner only. */
export function useInvitations(): UseQueryResult<Schemas["InvitationList"]> {
  const { api } = useContainer();
  const heater = useHeater();
  return useQuery({
    queryKey: getHeaterQueryKey(heater.id, "invitations"),
    queryFn: () => api.get("/heaters/{heater_id}/invitations", { path: { heater_id: heater.id } }),
    enabled: hasPermission(heater, "administer"),
    meta: { isPersisted: true },
  });
}

/** Fetches both lists again after a write, which matters while the socket is down. */
export function useRefreshHousehold(): () => Promise<unknown> {
  const { queryClient } = useContainer();
  const { id } = useHeater();
  return () =>
    Promise.all(
      ["members", "invitations"].map((resource) =>
        queryClient.invalidateQueries({ queryKey: getHeaterQueryKey(id, resource) }),
      ),
    );
}
