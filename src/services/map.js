import { lazy, Suspense } from "react";

import { isAndroid } from "./wayflareAndroid";

const OfflineMap = lazy(() => import("./map/OfflineMap"));

const WEBVIEW_PROPS = {
  // iOS uses react-native-webview. On Android, its version 13.16 defines `injectedObjectJson`
  // only after the page has loaded, which is too late for a DOM component: the map stays blank.
  useExpoDOMWebView: isAndroid,
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: "never",
  style: { flex: 1, backgroundColor: "transparent" },
};

function MapView({ fix, colorScheme }) {
  return (
    <Suspense>
      <OfflineMap
        lat={fix.lat}
        lon={fix.lon}
        accuracyM={fix.accuracyM}
        colorScheme={colorScheme}
        dom={WEBVIEW_PROPS}
      />
    </Suspense>
  );
}

export const map = { MapView };
