import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { isCountingDown } from "~/alert/selectors";
import { Banner } from "~/components";
import { describeAlert } from "~/containers/AlertSummary/describeAlert";
import { CountdownBanner } from "~/containers/CountdownBanner";

export function ActiveAlertBanner({ alert }) {
  const { t, i18n } = useTranslation("alert");
  const navigation = useNavigation();
  if (isCountingDown(alert)) {
    return (
      <CountdownBanner
        alert={alert}
        onPress={() => navigation.navigate("Countdown")}
      />
    );
  }

  const { tone, icon, title } = describeAlert(alert, {
    t,
    language: i18n.language,
  });
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(alert.testMode ? "home:activeTest" : "home:activeAlert")}
      message={title}
      onPress={() => navigation.navigate("AlertStatus", { alertId: alert.id })}
    />
  );
}
