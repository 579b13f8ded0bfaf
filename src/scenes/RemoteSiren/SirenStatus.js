import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { RestrictedSettingsHint } from "~/containers/RestrictedSettingsHint";
import { useAppStore } from "~/hooks/useAppStore";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { listRemoteSirenProblems } from "~/remoteSiren/listRemoteSirenProblems";

const BLOCKING_PROBLEMS = ["receiveSms", "contacts"];

export function SirenStatus({ senders }) {
  const { t } = useTranslation("sound");
  const { deviceMonitor, services } = useRuntime();
  const navigation = useNavigation();
  const reportError = useErrorSnackbar(t("readiness:settingsFailed"));
  const { contacts } = useAppStore("contacts");
  const { permissions, restrictions } = useAppStore("device");
  const problems = listRemoteSirenProblems({
    senders,
    contacts,
    permissions,
    restrictions,
  });

  function createAction(problem) {
    if (problem === "contacts") {
      return {
        label: t("common:add"),
        onPress: () => navigation.navigate("ContactForm", {}),
      };
    }
    if (problem in restrictions) {
      return {
        label: t("remote.change"),
        onPress: () =>
          services.restrictions.openSettings(problem).catch(reportError),
      };
    }
    return {
      label: t(
        permissions[problem] === "blocked"
          ? "common:openSettings"
          : "common:allow",
      ),
      onPress: () =>
        deviceMonitor.requestPermission(problem).catch(reportError),
    };
  }

  if (problems.length === 0) {
    return (
      <Banner
        tone="success"
        title={t("remote.readyTitle")}
        message={t("remote.readyMessage")}
      />
    );
  }

  return (
    <>
      {problems.map((problem) => (
        <Banner
          key={problem}
          tone={BLOCKING_PROBLEMS.includes(problem) ? "error" : "warning"}
          title={t(`remote.problems.${problem}.title`)}
          message={t(`remote.problems.${problem}.message`)}
          action={createAction(problem)}
        />
      ))}
      <RestrictedSettingsHint permissionName="receiveSms" />
    </>
  );
}
