import { addMinutes } from "date-fns/addMinutes";
import type { ReactElement } from "react";
import { SectionLabel } from "@/design-system/molecules/list";
import { devServer } from "../dev-server";
import { getServerNow } from "../stand-ins/clock";
import { ActionChips } from "./controls";

function advanceClock(minutes: number): Promise<unknown> {
  return devServer.put("/clock", { now: addMinutes(getServerNow(), minutes).toISOString() });
}

export function ClockSection(): ReactElement {
  return (
    <>
      <SectionLabel>Move the clock</SectionLabel>
      <ActionChips
        actions={{
          "+1 min": () => advanceClock(1),
          "+5 min": () => advanceClock(5),
          "+1 h": () => advanceClock(60),
          "+1 day": () => advanceClock(24 * 60),
        }}
      />
    </>
  );
}
