import type { Coordinates } from "@/domain/ports";

const METRES_PER_DEGREE = 111_195;
const RING_SEGMENT_COUNT = 64;

/** GeoJSON order. */
type Position = [longitude: number, latitude: number];

// A flat approximation, which is accurate enough to draw a radius of a few kilometres.
function offsetPosition(center: Coordinates, eastM: number, northM: number): Position {
  const longitudeScale = Math.cos((center.latitude * Math.PI) / 180);
  return [
    center.longitude + eastM / (METRES_PER_DEGREE * longitudeScale),
    center.latitude + northM / METRES_PER_DEGREE,
  ];
}

/** A closed ring. Mapbox's own circles have a radius in pixels, not in metres. */
export function calculateCircleRing(center: Coordinates, radiusM: number): Position[] {
  return Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = ((index % RING_SEGMENT_COUNT) / RING_SEGMENT_COUNT) * 2 * Math.PI;
    return offsetPosition(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
}

export function calculateCircleBounds(
  center: Coordinates,
  radiusM: number,
): { ne: Position; sw: Position } {
  return {
    ne: offsetPosition(center, radiusM, radiusM),
    sw: offsetPosition(center, -radiusM, -radiusM),
  };
}
