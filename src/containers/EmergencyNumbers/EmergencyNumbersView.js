import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Icon, Text, Touchable } from "~/components";
import { CallButtons } from "~/containers/CallButtons";
import { CountryFlag } from "~/containers/CountryFlag";
import { getCountry, getCountryName } from "~/countries/countries";
import { describeCountrySource } from "~/countries/describeCountrySource";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import { sizes, spacing } from "~/theme";

/**
 * The current country's call buttons, without a navigator. `onPressCountry` receives the
 * country's code, or null when it is unknown.
 */
export function EmergencyNumbersView({
  variant = "home",
  headerAction,
  onPressCountry,
}) {
  const { t, i18n } = useTranslation("countries");
  const { currentCountry, nowMs } = useCurrentCountry();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const code = currentCountry?.code ?? null;
  const isUncertain = !currentCountry || currentCountry.isGuess;
  const isAlert = variant === "alert";

  const countryName = getCountryName(code, i18n.language) ?? t("unknown.title");
  const unknownHint = t(onPressCountry ? "unknown.choose" : "unknown.hint");
  const sourceText = currentCountry
    ? describeCountrySource(currentCountry, nowMs, t)
    : unknownHint;
  const title = isAlert
    ? t("callForHelp", { country: countryName })
    : countryName;

  const heading = (
    <>
      {!isAlert && code && <CountryFlag code={code} />}
      {!isAlert && !code && (
        <Icon name="earth" size={sizes.iconLarge} tone="primary" />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text
          variant="caption"
          tone={currentCountry?.isGuess ? "warning" : "muted"}
        >
          {sourceText}
        </Text>
      </View>
      {onPressCountry && (!headerAction || isUncertain) && (
        <Icon name="chevron-right" tone="muted" />
      )}
    </>
  );

  return (
    <Card testID="emergency-numbers" style={styles.card}>
      <View style={styles.header}>
        {onPressCountry ? (
          <Touchable
            label={`${title}, ${sourceText}`}
            hint={t("openCountryHint")}
            onPress={() => onPressCountry(code)}
            style={styles.heading}
          >
            {heading}
          </Touchable>
        ) : (
          <View style={styles.heading}>{heading}</View>
        )}
        {!isLargeText && headerAction}
      </View>
      <CallButtons
        country={getCountry(code)}
        isLarge={isAlert && !isShortWindow}
      />
      {isLargeText && headerAction}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  heading: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1 },
});
