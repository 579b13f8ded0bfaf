import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable, useSnackbar } from "~/components";
import { CountryFlag } from "~/containers/CountryFlag";
import { getCountryName } from "~/countries/countries";
import { useRuntime } from "~/hooks/useRuntime";
import { formatAge } from "~/i18n/formatTime";
import { formatCoordinates } from "~/location/mapLink";
import { sizes, spacing, useAppTheme } from "~/theme";

const METRES_PER_KILOMETRE = 1000;

function formatAccuracy(accuracyM, t) {
  if (!accuracyM) return t("accuracy.unknown");
  return accuracyM < METRES_PER_KILOMETRE
    ? t("accuracy.metres", { distance: Math.ceil(accuracyM) })
    : t("accuracy.kilometres", {
        distance: Math.round(accuracyM / METRES_PER_KILOMETRE),
      });
}

function Fact({ name, value }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

export function FixDetails({ fix, nowMs }) {
  const { t, i18n } = useTranslation("location");
  const { sharing } = useRuntime().services;
  const { showSnackbar } = useSnackbar();
  const { colors } = useAppTheme();
  const countryName = getCountryName(fix.countryCode, i18n.language);
  const coordinates = formatCoordinates(fix);

  async function copyCoordinates() {
    await sharing.copyText(coordinates);
    showSnackbar({ message: t("copied") });
  }

  return (
    <View>
      <View style={styles.row}>
        {countryName && <CountryFlag code={fix.countryCode} variant="title" />}
        <Text role="heading" variant="title" style={styles.text}>
          {countryName ?? t("noCountry")}
        </Text>
      </View>
      <Touchable
        label={t("copy", { coordinates })}
        onPress={copyCoordinates}
        style={[styles.row, styles.coordinates]}
      >
        <Text variant="subtitle" weight="regular" style={styles.text}>
          {coordinates}
        </Text>
        <Icon name="content-copy" size={sizes.iconMedium} tone="primary" />
      </Touchable>
      <View style={[styles.facts, { borderColor: colors.cardOutline }]}>
        <Fact
          name={t("accuracy.name")}
          value={formatAccuracy(fix.accuracyM, t)}
        />
        <Fact name={t("updated")} value={formatAge(fix.takenAt, nowMs, t)} />
        <Fact name={t("source.name")} value={t(`source.${fix.source}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flexShrink: 1 },
  coordinates: { minHeight: sizes.touchTarget, alignSelf: "flex-start" },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  fact: { flexGrow: 1 },
});
