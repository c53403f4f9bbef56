import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import LeafletMap from "@/components/map/leaflet/LeafletMap";

// Expo's wrapper asks for Metro's address, and runs scripts in a native view.
jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  default: () => ({ url: "http://127.0.0.1/" }),
}));
jest.mock("@expo/dom-webview", () => ({ WebView: () => null }));

const SIZE = { width: 390, height: 660 };

/** On Android, the native side of the Leaflet view. What runs inside it is the browser tests' part. */
export const webView = () => screen.UNSAFE_getByType(LeafletMap);

/** Gives the map its size. Android's web view then reports `regions`; iOS reads its own file. */
export async function layOutMap(regions) {
  const frame = await screen.findByTestId("map-frame");
  await act(async () => fireEvent(frame, "layout", { nativeEvent: { layout: SIZE } }));
  await act(async () => {
    if (Platform.OS === "android") webView().props.onCoverage({ regions, bareZoomLimit: 18 });
    else screen.UNSAFE_getByType("RNMapsMapView").props.onMapReady({ nativeEvent: {} });
  });
}

/** The map stops there: after a drag, or with `isByUser` off, by itself. */
export async function restAt({ lat, lon }, zoom, isByUser = true) {
  const span = (SIZE.width * 360) / 2 ** (zoom + 8);
  const region = { latitude: lat, longitude: lon, latitudeDelta: span, longitudeDelta: span };
  await act(async () => {
    if (Platform.OS === "android") return webView().props.onRest({ lat, lon, zoom }, isByUser);
    if (isByUser) screen.UNSAFE_getByType("RNMapsMapView").props.onTouchStart();
    const MapView = jest.requireActual("react-native-maps").default;
    screen.UNSAFE_getByType(MapView).props.onRegionChangeComplete(region);
  });
}
