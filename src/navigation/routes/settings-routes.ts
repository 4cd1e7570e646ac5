import { SHEET_OPTIONS } from "@/navigation/route-options";
import { AcceptInvitationScreen } from "@/screens/household/accept-invitation-screen";
import { HeaterSwitcherSheet } from "@/screens/household/heater-switcher-sheet";
import { InvitationSheet } from "@/screens/household/invitation-sheet";
import { InviteScreen } from "@/screens/household/invite-screen";
import { LeaveHouseholdSheet } from "@/screens/household/leave-household-sheet";
import { MemberSheet } from "@/screens/household/member-sheet";
import { RemoveMemberSheet } from "@/screens/household/remove-member-sheet";
import { ChangePasswordScreen } from "@/screens/settings/change-password-screen";
import { DeleteAccountSheet } from "@/screens/settings/delete-account-sheet";
import { DisplayNameSheet } from "@/screens/settings/display-name-sheet";
import { HeaterNameSheet } from "@/screens/settings/heater-name-sheet";
import { HomeLocationScreen } from "@/screens/settings/home-location-screen";
import { RemoveHomeLocationSheet } from "@/screens/settings/remove-home-location-sheet";
import { SettingsScreen } from "@/screens/settings/settings-screen";
import { TankCapacitySheet } from "@/screens/settings/tank-capacity-sheet";
import { TimezoneScreen } from "@/screens/settings/timezone-screen";
import { UnlinkHeaterSheet } from "@/screens/settings/unlink-heater-sheet";

export const HEATER_SETTINGS_ROUTES = {
  HeaterSwitcher: { screen: HeaterSwitcherSheet, options: SHEET_OPTIONS },
  Invite: InviteScreen,
  Invitation: { screen: InvitationSheet, options: SHEET_OPTIONS },
  Member: { screen: MemberSheet, options: SHEET_OPTIONS },
  RemoveMember: { screen: RemoveMemberSheet, options: SHEET_OPTIONS },
  LeaveHousehold: { screen: LeaveHouseholdSheet, options: SHEET_OPTIONS },
  HeaterName: { screen: HeaterNameSheet, options: SHEET_OPTIONS },
  Timezone: TimezoneScreen,
  HomeLocation: HomeLocationScreen,
  RemoveHomeLocation: { screen: RemoveHomeLocationSheet, options: SHEET_OPTIONS },
  TankCapacity: { screen: TankCapacitySheet, options: SHEET_OPTIONS },
  UnlinkHeater: { screen: UnlinkHeaterSheet, options: SHEET_OPTIONS },
};

/** Available without a heater too. */
export const ACCOUNT_SETTINGS_ROUTES = {
  Settings: SettingsScreen,
  AcceptInvitation: AcceptInvitationScreen,
  DisplayName: { screen: DisplayNameSheet, options: SHEET_OPTIONS },
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: { screen: DeleteAccountSheet, options: SHEET_OPTIONS },
};
