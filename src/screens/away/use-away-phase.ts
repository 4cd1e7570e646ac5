import { useTranslation } from "react-i18next";
import { useAvailability, useStatusValue } from "@/composition/use-heater";
import { type AwayPeriod, type AwayPhase, getAwayPhase } from "@/domain/away";

export function useAwayPhase(period: AwayPeriod): { phase: AwayPhase; title: string } {
  const { t } = useTranslation();
  const phase = useStatusValue((status) => getAwayPhase(period, status));
  const isStale = useAvailability() !== "live";
  const title = t(phase === "stopped" && isStale ? "away.lastSeenStopped" : `away.phase.${phase}`);
  return { phase, title };
}
