import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "~/components";
import { UncancelledMailBanner } from "~/containers/CheckInBanner/UncancelledMailBanner";
import { useAppStore } from "~/hooks/useAppStore";
import { useCheckIn } from "~/hooks/useCheckIn";
import { useLocationRefreshOnFocus } from "~/hooks/useLocationRefreshOnFocus";
import { useNow } from "~/hooks/useNow";

import { MissedTimer } from "./MissedTimer";
import { RunningTimer } from "./RunningTimer";
import { TimerForm } from "./TimerForm";

export function CheckIn({ navigation }) {
  const { t } = useTranslation("checkIn");
  const nowMs = useNow(1000);
  const hasContacts = useAppStore(
    "contacts",
    (state) => state.contacts.length > 0,
  );
  const {
    runningCheckIn,
    missedCheckIn,
    uncancelledSendAtMs,
    completeCheckIn,
  } = useCheckIn();
  // The scheduled email carries the location that is known when the timer starts or is extended.
  useLocationRefreshOnFocus();
  const notice = uncancelledSendAtMs !== null && (
    <UncancelledMailBanner sendAtMs={uncancelledSendAtMs} />
  );

  // Leaving keeps a second tap from landing on "Start timer", which takes the button's position.
  function completeAndLeave() {
    completeCheckIn();
    navigation.goBack();
  }

  const timerProps = { nowMs, onComplete: completeAndLeave };
  if (runningCheckIn)
    return (
      <RunningTimer checkIn={runningCheckIn} notice={notice} {...timerProps} />
    );
  if (missedCheckIn)
    return <MissedTimer checkIn={missedCheckIn} {...timerProps} />;
  if (hasContacts) return <TimerForm notice={notice} nowMs={nowMs} />;
  return (
    <Screen testID="check-in-screen" title={t("title")}>
      {notice}
      <EmptyState
        icon="account-heart-outline"
        title={t("contacts:empty.title")}
        message={t("noContacts")}
        action={{
          icon: "plus",
          label: t("contacts:add"),
          onPress: () => navigation.navigate("ContactForm"),
        }}
      />
    </Screen>
  );
}
