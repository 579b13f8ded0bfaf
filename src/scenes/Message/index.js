import { useTranslation } from "react-i18next";

import { isTestModeOn } from "~/alert/testMode";
import { Banner, Button, Card, Screen, SwitchRow } from "~/components";
import { MessagePreview } from "~/containers/MessagePreview";
import { useAlertPreview } from "~/hooks/useAlertPreview";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

import { MessageFields } from "./MessageFields";
import { useKeywordPreview } from "./useKeywordPreview";

const MAX_PART_COUNT_WITHOUT_WARNING = 5;

export function Message({ navigation }) {
  const { t } = useTranslation("editor");
  const { stores } = useRuntime();
  const settings = useAppStore("settings");
  const testMode = useAppStore("settings", (state) =>
    isTestModeOn(state, Date.now()),
  );
  const { hasKeyword, keywordNote } = useKeywordPreview(testMode);
  const { text, partCount } = useAlertPreview({ testMode, hasKeyword });

  return (
    <Screen
      testID="message-screen"
      title={t("title")}
      footer={
        <Button
          variant="tonal"
          icon="send-outline"
          label={t("sendTest")}
          onPress={() => navigation.navigate("TestAlert")}
        />
      }
    >
      <MessageFields partCount={partCount} />
      {partCount > MAX_PART_COUNT_WITHOUT_WARNING && (
        <Banner
          tone="warning"
          title={t("longMessage.title")}
          message={t("longMessage.message", { partCount })}
        />
      )}
      <Card>
        <SwitchRow
          icon="map-marker-outline"
          title={t("includeLocation")}
          subtitle={t("includeLocationDescription")}
          value={settings.includeLocation}
          onValueChange={(includeLocation) =>
            stores.settings.setState({ includeLocation })
          }
        />
        <SwitchRow
          icon="battery-70"
          title={t("includeBattery")}
          value={settings.includeBattery}
          onValueChange={(includeBattery) =>
            stores.settings.setState({ includeBattery })
          }
        />
      </Card>
      <MessagePreview text={text} footnote={keywordNote} />
    </Screen>
  );
}
