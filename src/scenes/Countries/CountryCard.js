import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, Icon, StatusChip, Text, Touchable } from "~/components";
import { CallButtons } from "~/containers/CallButtons";
import { CountryFlag } from "~/containers/CountryFlag";
import { getCountryName } from "~/countries/countries";
import { sizes, spacing } from "~/theme";

const BADGES = {
  detected: { icon: "crosshairs-gps", tone: "info" },
  chosen: { icon: "pin", tone: "info" },
  guess: { icon: "help-circle-outline", tone: "warning" },
};

/** `badge` marks the current country with a key of BADGES. */
export const CountryCard = memo(function CountryCard({ country, badge }) {
  const { t, i18n } = useTranslation("countries");
  const navigation = useNavigation();
  const { code } = country;
  const name = getCountryName(code, i18n.language);
  const badgeLabel = badge && t(`badge.${badge}`);

  return (
    <Card testID={`country-${code}`} style={styles.card}>
      <Touchable
        label={badge ? `${name}, ${badgeLabel}` : name}
        hint={t("openCountryHint")}
        onPress={() => navigation.navigate("CountryDetail", { code })}
        style={styles.header}
      >
        <CountryFlag code={code} />
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        {badge ? (
          <StatusChip
            {...BADGES[badge]}
            label={badgeLabel}
            style={styles.badge}
          />
        ) : (
          <Icon name="chevron-right" tone="muted" />
        )}
      </Touchable>
      <CallButtons country={country} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.sm,
    gap: spacing.xs,
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  name: { flex: 1 },
  badge: { maxWidth: "50%" },
});
