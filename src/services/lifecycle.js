import { AppState } from "react-native";

// On iOS the app is "inactive", yet still visible, under a permission prompt or Control Centre.
const isForegroundState = (state) => state !== "background";

export const lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  onChange(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
