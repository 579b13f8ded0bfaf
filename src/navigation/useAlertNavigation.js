import { CommonActions } from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard } from "react-native";

import {
  isCountingDown,
  selectActiveAlert,
  selectLatestAlert,
} from "~/alert/selectors";
import { useSnackbar } from "~/components";
import { useRuntime } from "~/hooks/useRuntime";

import { navigationRef } from "./navigationRef";

function getAlertPhase(alert) {
  if (isCountingDown(alert)) return "countdown";
  return alert.sendingAt === null ? "cancelled" : "dispatched";
}

/** Other routes keep their keys, so an edited form below the alert is neither lost nor asked about. */
function replaceRoutes(removedNames, addedRoutes) {
  const state = navigationRef.getRootState();
  const routes = [
    ...state.routes.filter(({ name }) => !removedNames.includes(name)),
    ...addedRoutes,
  ];
  navigationRef.dispatch(
    CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
  );
}

/** Shows the screen of each phase that an alert enters, whatever triggered it, and at launch. */
export function useAlertNavigation(isReady) {
  const { i18n, stores } = useRuntime();
  const { showSnackbar, hideSnackbar } = useSnackbar();

  useEffect(() => {
    if (!isReady) return undefined;

    function showAlertPhase(alert) {
      const phase = getAlertPhase(alert);
      if (phase === "cancelled") {
        replaceRoutes(["Countdown"], []);
        showSnackbar({
          message: i18n.t(
            alert.trigger === "checkIn"
              ? "alert:countdown.checkedIn"
              : "alert:countdown.cancelled",
          ),
        });
        return;
      }
      Keyboard.dismiss();
      hideSnackbar();
      if (phase === "countdown") {
        replaceRoutes(["Countdown"], [{ name: "Countdown" }]);
      } else {
        replaceRoutes(
          ["Countdown", "AlertStatus"],
          [{ name: "AlertStatus", params: { alertId: alert.id } }],
        );
      }
    }

    const activeAlert = selectActiveAlert(stores.outbox.getState());
    if (activeAlert) showAlertPhase(activeAlert);

    return stores.outbox.subscribe((state, previousState) => {
      const alert = selectLatestAlert(state);
      if (!alert) return;
      const previousAlert = previousState.entries[alert.id];
      if (
        !previousAlert ||
        getAlertPhase(previousAlert) !== getAlertPhase(alert)
      )
        showAlertPhase(alert);
    });
  }, [isReady, stores, i18n, showSnackbar, hideSnackbar]);
}
