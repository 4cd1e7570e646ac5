import { render, screen } from "@testing-library/react-native";
import { calculateCircleBounds } from "@/domain/geodesy";
import { HomeMap } from "@/infrastructure/native/home-map";

jest.mock("@rnmapbox/maps", () => ({
  __esModule: true,
  default: { setAccessToken: async () => null, setTelemetryEnabled: jest.fn(), StyleURL: {} },
  MapView: ({ children }) => {
    const { View } = require("react-native");
    return <View testID="map">{children}</View>;
  },
  ...Object.fromEntries(
    ["Camera", "ShapeSource", "CircleLayer", "FillLayer", "LineLayer"].map((name) => [name, name]),
  ),
}));

const PIN = { latitude: 35.6, longitude: 139.7 };

test("the map mounts only after the token is set", async () => {
  render(<HomeMap pin={PIN} color="blue" isDark={false} />);
  expect(screen.queryByTestId("map")).toBeNull();
  expect(await screen.findByTestId("map")).toBeOnTheScreen();
});

test("the radius is a polygon that the camera fits", async () => {
  render(<HomeMap pin={PIN} radiusM={1000} color="blue" isDark={false} />);
  const map = await screen.findByTestId("map");
  expect(map.findByProps({ id: "radius" }).props.shape.type).toBe("Polygon");
  expect(map.findByType("Camera").props.bounds).toEqual(calculateCircleBounds(PIN, 1000));
});
