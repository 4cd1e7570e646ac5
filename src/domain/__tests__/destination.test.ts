import { parseLink, parseRoute } from "@/domain/destination";

test.each([
  ["Home", { tab: "Home" }],
  ["Home?fillBath=1&heaterId=h2", { tab: "Home", overlay: "FillBath", heaterId: "h2" }],
  ["Home?extraHeat=1", { tab: "Home", overlay: "ExtraHeating" }],
  ["Reservations", { tab: "Home", overlay: "Reservations" }],
  ["Usage?date=2027-01-10", { tab: "Usage", date: "2027-01-10" }],
  ["Usage?date=2027-02-31", { tab: "Usage" }],
  ["Usage?date=%", { tab: "Usage" }],
  ["constructor", null],
  ["", null],
])("route %p", (route, expected) => {
  expect(parseRoute(route)).toEqual(expected);
});

test.each([
  ["hotwell://invitation?code=AB%2DCD", { screen: "AcceptInvitation", code: "AB-CD" }],
  ["HOTWELL:///Invitation/?code=ABCD#top", { screen: "AcceptInvitation", code: "ABCD" }],
  ["hotwell://home?fillBath=1", { tab: "Home", overlay: "FillBath" }],
  ["hotwell://expo-development-client/?url=x", null],
  ["https://example.com/home", null],
])("link %p", (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});
