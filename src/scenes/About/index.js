import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Card,
  FlareMark,
  Icon,
  ListRow,
  Screen,
  Section,
  Text,
} from "~/components";
import { useErrorSnackbar } from "~/hooks/useErrorSnackbar";
import { useRuntime } from "~/hooks/useRuntime";
import { sizes, spacing } from "~/theme";

const TOPIC_ICONS = {
  privacy: {
    device: "cellphone-lock",
    location: "map-marker-outline",
    email: "email-outline",
    tracking: "eye-off-outline",
  },
  credits: {
    numbers: "phone-outline",
    map: "map-outline",
    borders: "earth",
    ipLocation: "web",
  },
};

const TOPIC_URLS = {
  map: "https://www.geonames.org",
  borders: "https://github.com/rapideditor/country-coder",
  ipLocation: "https://www.maxmind.com",
};

export function About() {
  const { t } = useTranslation("settings");
  const { services } = useRuntime();
  const reportError = useErrorSnackbar(t("about.linkFailed"));

  function getLinkProps(url) {
    return {
      role: "link",
      trailing: (
        <Icon name="open-in-new" size={sizes.iconMedium} tone="muted" />
      ),
      onPress: () => services.sharing.openUrl(url).catch(reportError),
    };
  }

  return (
    <Screen testID="about-screen" title={t("about.title")}>
      <View style={styles.identity}>
        <FlareMark size={sizes.emergencyButton} />
        <Text variant="headline">{t("common:appName")}</Text>
        <Text variant="caption" tone="muted">
          {t("about.version", { version: services.device.appVersion })}
        </Text>
        <Text tone="muted" align="center" style={styles.summary}>
          {t("about.summary")}
        </Text>
      </View>
      {Object.entries(TOPIC_ICONS).map(([section, icons]) => (
        <Section key={section} title={t(`about.${section}.title`)}>
          <Card>
            {Object.entries(icons).map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={icon}
                title={t(`about.${section}.${topic}.title`)}
                subtitle={t(`about.${section}.${topic}.text`)}
                style={styles.topic}
                {...(TOPIC_URLS[topic] && getLinkProps(TOPIC_URLS[topic]))}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, padding: spacing.sm },
  summary: { marginTop: spacing.sm },
  topic: { alignItems: "flex-start" },
});
