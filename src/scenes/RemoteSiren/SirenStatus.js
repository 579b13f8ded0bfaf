import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";
import { listRemoteSirenProblems } from "~/remoteSiren/listRemoteSirenProblems";

const BLOCKING_PROBLEMS = ["receiveSms", "contacts"];

export function SirenStatus({ senders }) {
  const { t } = useTranslation("sound");
  const { deviceMonitor, services } = useRuntime();
  const navigation = useNavigation();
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
        onPress: () => services.restrictions.openSettings(problem),
      };
    }
    return {
      label: t(
        permissions[problem] === "blocked"
          ? "common:openSettings"
          : "common:allow",
      ),
      onPress: () => deviceMonitor.requestPermission(problem),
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
      {["denied", "blocked"].includes(permissions.receiveSms) && (
        <Banner
          title={t("remote.restrictedTitle")}
          message={t("remote.restrictedMessage")}
          action={{
            label: t("remote.appInfo"),
            onPress: () => services.permissions.openSettings(),
          }}
        />
      )}
    </>
  );
}
