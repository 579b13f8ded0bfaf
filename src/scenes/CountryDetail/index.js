import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, Card, Screen, Text } from "~/components";
import { CallButtons } from "~/containers/CallButtons";
import { CountryFlag } from "~/containers/CountryFlag";
import {
  EMERGENCY_SERVICES,
  getCountry,
  getCountryName,
} from "~/countries/countries";
import { describeCountrySource } from "~/countries/describeCountrySource";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { formatDate } from "~/i18n/formatTime";
import { spacing } from "~/theme";

import { CountryChoice } from "./CountryChoice";
import { OtherNumbers } from "./OtherNumbers";

export function CountryDetail({ route }) {
  const { t, i18n } = useTranslation("countries");
  const { currentCountry, nowMs } = useCurrentCountry();
  const { code } = route.params;
  const country = getCountry(code);
  const isCurrent = currentCountry?.code === code;

  const unconfirmedServiceNames = EMERGENCY_SERVICES.filter(
    (service) => country[service] && !country.isConfirmed[service],
  ).map((service) => t(`service.${service}`));
  // A date without a time would be read as UTC, and shown a day early west of Greenwich.
  const updatedDate = formatDate(`${country.updatedAt}T00:00`, i18n.language);

  return (
    <Screen title={t("detail.title")} footer={<CountryChoice code={code} />}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <CountryFlag code={code} />
          <View style={styles.texts}>
            <Text role="heading" variant="title">
              {getCountryName(code, i18n.language)}
            </Text>
            <Text
              variant="caption"
              tone={isCurrent && currentCountry.isGuess ? "warning" : "muted"}
            >
              {isCurrent
                ? describeCountrySource(currentCountry, nowMs, t)
                : t("detail.localOnly")}
            </Text>
          </View>
        </View>
        <CallButtons country={country} isLarge />
      </Card>
      {unconfirmedServiceNames.length > 0 && (
        <Banner
          tone="warning"
          title={t("detail.unconfirmedTitle", {
            services: unconfirmedServiceNames.join(", "),
          })}
          message={t("detail.unconfirmedMessage")}
        />
      )}
      <OtherNumbers alternates={country.alternates} />
      <Text variant="caption" tone="muted" style={styles.footnote}>
        {t("detail.updated", { date: updatedDate })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
  footnote: { paddingHorizontal: spacing.xs },
});
