import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { Text } from "@/design-system/atoms/text";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { TextField } from "@/design-system/molecules/text-field";
import { movePhone } from "../stand-ins/fake-geofencing";
import { openLink } from "../stand-ins/fake-links";
import { notificationTray, tapNotification } from "../stand-ins/fake-notifications";
import { phoneSettings } from "../stand-ins/phone-settings";
import { ActionChips, ToggleRow } from "./controls";

const PERMISSION_ROWS = [
  ["Camera", "isCameraAllowed"],
  ["Location", "isLocationAllowed"],
  ["Location in the background", "isBackgroundLocationAllowed"],
  ["Notifications", "areNotificationsAllowed"],
] as const;

export function PhoneSection(): ReactElement {
  const settings = useStore(phoneSettings);
  return (
    <>
      <SectionLabel>{settings.isAtHome ? "Phone: at home" : "Phone: away from home"}</SectionLabel>
      <ActionChips
        actions={{ "Leave home": () => movePhone(false), "Arrive home": () => movePhone(true) }}
      />
      <SectionLabel>Phone permissions</SectionLabel>
      <ListGroup>
        {PERMISSION_ROWS.map(([label, key]) => (
          <ToggleRow
            key={key}
            label={label}
            isOn={settings[key]}
            onChange={(isOn) => phoneSettings.setState({ [key]: isOn })}
          />
        ))}
      </ListGroup>
      <ActionChips
        actions={{
          "Reset to never asked": () =>
            phoneSettings.setState({ hasAskedForLocation: false, hasAskedForNotifications: false }),
        }}
      />
      <NotificationList />
      <LinkOpener />
    </>
  );
}

function NotificationList(): ReactElement {
  const newestSends = useStore(notificationTray).sends.slice(-5).reverse();
  return (
    <>
      <SectionLabel>Notifications on this phone</SectionLabel>
      {newestSends.length === 0 ? (
        <Text color="textSubtle">None has arrived.</Text>
      ) : (
        <ListGroup>
          {newestSends.map((send) => (
            <ListRow
              key={send.id}
              title={send.title}
              subtitle={send.body}
              onPress={() => tapNotification(send)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function LinkOpener(): ReactElement {
  const [url, setUrl] = useState("hotwell://home?fillBath=1");
  function openTypedLink(): void {
    phoneSettings.setState({ isPanelOpen: false });
    openLink(url.trim());
  }
  return (
    <>
      <TextField label="Link" value={url} onChangeText={setUrl} autoCapitalize="none" />
      <ActionChips actions={{ "Open link": openTypedLink }} />
    </>
  );
}
