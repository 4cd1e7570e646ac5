import type { ReactElement } from "react";
import { useOptionalHeater } from "@/composition/use-heater";
import { Text } from "@/design-system/atoms/text";
import { ListGroup, SectionLabel } from "@/design-system/molecules/list";
import { type DevAdapter, devServer } from "../dev-server";
import { ActionChips, ToggleRow, useDevItems } from "./controls";

export function HeaterSection(): ReactElement {
  const adapters = useDevItems<DevAdapter>("/adapters");
  const adapterId = useOptionalHeater()?.adapterId;
  const selected = adapters.find((adapter) => adapter.adapterId === adapterId);
  return (
    <>
      {selected && <AdapterControls adapter={selected} />}
      <SectionLabel>Adapters to link</SectionLabel>
      {adapters
        .filter((adapter) => adapter.heaterName === null)
        .map((adapter) => (
          <Text key={adapter.adapterId} variant="reading" selectable>
            {adapter.adapterId}
          </Text>
        ))}
      <ActionChips
        actions={{
          "New adapter": () => devServer.post("/adapters"),
          "New limited adapter": () => devServer.post("/adapters", { profile: "limited" }),
        }}
      />
    </>
  );
}

function AdapterControls({ adapter }: { adapter: DevAdapter }): ReactElement {
  const path = `/adapters/${adapter.adapterId}`;
  const changeAdapter = (change: object): Promise<unknown> => devServer.patch(path, change);
  return (
    <>
      <SectionLabel>Tank</SectionLabel>
      <ActionChips
        actions={{
          "40 L": () => changeAdapter({ tankRemainingL: 40 }),
          "200 L": () => changeAdapter({ tankRemainingL: 200 }),
          "460 L": () => changeAdapter({ tankRemainingL: 460 }),
          Unknown: () => changeAdapter({ tankRemainingL: null }),
          "Run a tap, 20 L": () => devServer.post(`${path}/draws`, { volumeL: 20 }),
        }}
      />
      <ListGroup>
        <ToggleRow
          label="Adapter connected"
          isOn={adapter.isConnected}
          onChange={(isConnected) => changeAdapter({ isConnected })}
        />
        <ToggleRow
          label="Heater has power"
          isOn={adapter.isHeaterResponding}
          onChange={(isHeaterResponding) => changeAdapter({ isHeaterResponding })}
        />
        <ToggleRow
          label="Acknowledges commands"
          isOn={adapter.isAcknowledging}
          onChange={(isAcknowledging) => changeAdapter({ isAcknowledging })}
        />
        <ToggleRow
          label="Fault"
          isOn={adapter.errorCode !== null}
          onChange={(isOn) =>
            changeAdapter({ errorCode: isOn ? "U22" : null, bathState: isOn ? "error" : "off" })
          }
        />
      </ListGroup>
    </>
  );
}
