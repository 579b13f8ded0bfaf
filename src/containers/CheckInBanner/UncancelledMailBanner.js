import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { isSignedIn } from "~/account/isSignedIn";
import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useNow } from "~/hooks/useNow";

import { formatDueTime } from "./formatTimer";

/** The user has checked in, but the server does not know it yet. */
export function UncancelledMailBanner({ sendAtMs }) {
  const { t, i18n } = useTranslation("checkIn");
  const navigation = useNavigation();
  const isOnline = useAppStore("device", (state) => state.isOnline);
  const hasSession = useAppStore("account", isSignedIn);
  const nowMs = useNow(1000);

  function getMessageName() {
    if (sendAtMs <= nowMs) return "overdue";
    if (!hasSession) return "signedOut";
    return isOnline ? "online" : "offline";
  }

  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      title={t("pending.title")}
      message={t(`pending.${getMessageName()}`, {
        time: formatDueTime(sendAtMs, nowMs, i18n),
      })}
      action={
        !hasSession && {
          label: t("common:signIn"),
          onPress: () => navigation.navigate("SignIn"),
        }
      }
    />
  );
}
