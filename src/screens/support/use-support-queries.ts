import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useContainer } from "@/composition/use-container";
import { useLanguage } from "@/composition/use-language";
import type { Schemas } from "@/domain/api-types";
import type { FaqEntry } from "@/domain/faq-search";

export const TICKETS_KEY = ["support", "tickets"];

// The server tries a new ticket's mail within a second, and a failed one every few minutes.
const PENDING_POLL_MS = 1000;
const FAILED_POLL_MS = 15_000;

export function useFaq(): UseQueryResult<FaqEntry[]> {
  const { api } = useContainer();
  const language = useLanguage();
  return useQuery({
    queryKey: ["support", "faq", language],
    queryFn: async () => (await api.get("/support/faq", { query: { language } })).items,
    meta: { isPersisted: true },
  });
}

export function useSupportContacts(): UseQueryResult<Schemas["SupportContacts"]> {
  const { api } = useContainer();
  return useQuery({
    queryKey: ["support", "contacts"],
    queryFn: () => api.get("/support/contacts"),
    meta: { isPersisted: true },
  });
}

export function useTickets(): UseQueryResult<Schemas["TicketResponse"][]> {
  const { api } = useContainer();
  return useQuery({
    queryKey: TICKETS_KEY,
    queryFn: async () => (await api.get("/support/tickets")).items,
    refetchInterval({ state }) {
      const statuses = state.data?.map((ticket) => ticket.status) ?? [];
      if (statuses.includes("pending")) return PENDING_POLL_MS;
      return statuses.includes("failed") && FAILED_POLL_MS;
    },
  });
}

/** Fetches the FAQ and the contacts before anyone opens Support, so that they work offline. */
export function SupportPrefetch(): null {
  useFaq();
  useSupportContacts();
  return null;
}
