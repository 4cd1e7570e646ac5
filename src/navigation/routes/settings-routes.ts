import { AcceptInvitationScreen } from "@/screens/household/accept-invitation-screen";
import { HomeLocationScreen } from "@/screens/settings/home-location-screen";
import { SettingsScreen } from "@/screens/settings/settings-screen";

export const HEATER_SETTINGS_ROUTES = { HomeLocation: HomeLocationScreen };

/** Available without a heater too. */
export const ACCOUNT_SETTINGS_ROUTES = {
  Settings: SettingsScreen,
  AcceptInvitation: AcceptInvitationScreen,
};
