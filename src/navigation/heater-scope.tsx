import type { PropsWithChildren, ReactElement } from "react";
import { HeaterContext, useOptionalHeater } from "@/composition/use-heater";

/** Supplies `useHeater`. The key discards a screen's state when another heater is selected. */
export function HeaterScope({ children }: PropsWithChildren): ReactElement | null {
  const heater = useOptionalHeater();
  if (heater === undefined) return null;
  return (
    <HeaterContext key={heater.id} value={heater}>
      {children}
    </HeaterContext>
  );
}
