import Mapbox, {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  ShapeSource,
} from "@rnmapbox/maps";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { calculateCircleBounds, calculateCircleRing } from "@/domain/geodesy";
import type { HomeMapProps } from "@/domain/ports";

const WORLD_ZOOM = 1;
const STREET_ZOOM = 14;
const CIRCLE_PADDING = { paddingTop: 10, paddingBottom: 10, paddingLeft: 10, paddingRight: 10 };

export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;

export function HomeMap({
  pin,
  radiusM,
  color,
  isDark,
  onPick,
}: HomeMapProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);
  // Android crashes if a map mounts before the token is set.
  useEffect(() => {
    void Mapbox.setAccessToken(MAPBOX_TOKEN).then(() => {
      Mapbox.setTelemetryEnabled(false);
      setIsReady(true);
    });
  }, []);
  if (!isReady) return null;

  const center = pin ? [pin.longitude, pin.latitude] : undefined;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={onPick !== undefined}
      zoomEnabled={onPick !== undefined}
      onPress={({ geometry }) => {
        const [longitude = 0, latitude = 0] = geometry.coordinates;
        onPick?.({ latitude, longitude });
      }}
    >
      {pin && radiusM ? (
        <>
          <Camera
            bounds={calculateCircleBounds(pin, radiusM)}
            padding={CIRCLE_PADDING}
            animationDuration={200}
          />
          <ShapeSource
            id="radius"
            shape={{ type: "Polygon", coordinates: [calculateCircleRing(pin, radiusM)] }}
          >
            <FillLayer id="radius-fill" style={{ fillColor: color, fillOpacity: 0.2 }} />
            <LineLayer id="radius-edge" style={{ lineColor: color, lineWidth: 2 }} />
          </ShapeSource>
        </>
      ) : (
        <Camera centerCoordinate={center} zoomLevel={pin ? STREET_ZOOM : WORLD_ZOOM} />
      )}
      {center && (
        <ShapeSource id="home" shape={{ type: "Point", coordinates: center }}>
          <CircleLayer id="home-pin" style={{ circleRadius: 9, circleColor: color }} />
        </ShapeSource>
      )}
    </MapView>
  );
}
