import type { Container } from "@/composition/container";
import { hasErrorCode } from "@/domain/api-error";
import type { Heater, Schemas } from "@/domain/api-types";

/** Also succeeds when an earlier request linked the adapter and only its response was lost. */
export async function linkHeater(
  { api }: Container,
  body: Schemas["LinkRequest"],
): Promise<Heater> {
  try {
    return await api.post("/heaters", { body });
  } catch (error) {
    if (!hasErrorCode(error, "adapterNotPairing", "adapterAlreadyLinked")) throw error;
    const { items } = await api.get("/heaters");
    const linked = items.find(
      ({ adapterId, role }) => adapterId === body.adapterId && role === "owner",
    );
    if (linked === undefined) throw error;
    return linked;
  }
}
