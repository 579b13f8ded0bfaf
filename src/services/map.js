import { lazy, Suspense } from "react";

const OfflineMap = lazy(() => import("./map/OfflineMap"));

const WEBVIEW_PROPS = {
  // Selects react-native-webview.
  useExpoDOMWebView: false,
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
