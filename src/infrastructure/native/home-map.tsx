import Mapbox, { Camera, CircleLayer, MapView, ShapeSource } from "@rnmapbox/maps";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import type { HomeMapProps } from "@/domain/ports";

const WORLD_ZOOM = 1;
const STREET_ZOOM = 14;

export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;

export function HomeMap({ pin, color, isDark, onPick }: HomeMapProps): ReactElement | null {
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
      <Camera centerCoordinate={center} zoomLevel={pin ? STREET_ZOOM : WORLD_ZOOM} />
      {center && (
        <ShapeSource id="home" shape={{ type: "Point", coordinates: center }}>
          <CircleLayer id="home-pin" style={{ circleRadius: 9, circleColor: color }} />
        </ShapeSource>
      )}
    </MapView>
  );
}
