import { calculateCircleBounds, calculateCircleRing } from "@/domain/geodesy";

const OSLO = { latitude: 60, longitude: 10 };

test("at 60° north a radius spans twice as much longitude as latitude", () => {
  const [east, north] = calculateCircleBounds(OSLO, 10_000).ne;
  expect(north - OSLO.latitude).toBeCloseTo(0.09, 3);
  expect(east - OSLO.longitude).toBeCloseTo(0.18, 3);
});

test("the ring is closed, as GeoJSON requires", () => {
  const ring = calculateCircleRing(OSLO, 1000);
  expect(ring.at(-1)).toEqual(ring[0]);
});
