import type { Region } from "react-native-maps";

import type { Camera, Viewport } from "@date-record/core/map/camera";
import { longitudeNear, project, unproject, worldSize } from "@date-record/core/map/projection";

export function regionOf(camera: Camera, { width, height }: Viewport): Region {
  const world = worldSize(camera.zoom);
  const { x, y } = project(camera);
  const latitudeAt = (offset: number): number => unproject({ x, y: y + offset / world }).lat;
  const span = latitudeAt(-height / 2) - latitudeAt(height / 2);
  return {
    latitude: camera.lat,
    longitude: camera.lon,
    // MapKit refuses a region that reaches past a pole.
    latitudeDelta: Math.min(span, 2 * (90 - Math.abs(camera.lat))),
    longitudeDelta: Math.min(360, (360 * width) / world),
  };
}

export function cameraOf(region: Region, { width }: Viewport): Camera {
  // The span is negative across the 180th meridian.
  const span = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  const zoom = Math.log2((360 * width) / span / worldSize(0));
  return { lat: region.latitude, lon: longitudeNear(region.longitude, 0), zoom };
}
