import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ListGroup, SectionLabel } from "@/design-system/molecules/list";
import { phoneSettings } from "../stand-ins/phone-settings";
import { ToggleRow } from "./controls";

export function PhoneSection(): ReactElement {
  const settings = useStore(phoneSettings);
  return (
    <>
      <SectionLabel>Phone permissions</SectionLabel>
      <ListGroup>
        <ToggleRow
          label="Camera"
          isOn={settings.isCameraAllowed}
          onChange={(isCameraAllowed) => phoneSettings.setState({ isCameraAllowed })}
        />
        <ToggleRow
          label="Location"
          isOn={settings.isLocationAllowed}
          onChange={(isLocationAllowed) => phoneSettings.setState({ isLocationAllowed })}
        />
      </ListGroup>
    </>
  );
}
