import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "~/components";
import {
  EMERGENCY_SERVICES,
  MOBILE_EMERGENCY_NUMBER,
} from "~/countries/countries";
import { spacing } from "~/theme";

import { CallButton } from "./CallButton";

export { CallButton };

export const SERVICE_ICONS = {
  police: "police-badge",
  fire: "fire",
  ambulance: "ambulance",
};

/** Calls `number` for `service`. A null `number` calls 112 instead. */
function ServiceCallButton({ service, number, isLarge }) {
  const { t } = useTranslation("countries");
  const caption = t(`service.${service}`);
  const buttonProps = number
    ? { number, icon: SERVICE_ICONS[service], tone: service }
    : {
        number: MOBILE_EMERGENCY_NUMBER,
        label: t("call.unknownLabel", { service: caption }),
        icon: "help-circle-outline",
        tone: "neutral",
      };
  return <CallButton caption={caption} isLarge={isLarge} {...buttonProps} />;
}

/** The police, fire and ambulance buttons of `country`, or one for 112 when none is known. */
export function CallButtons({ country, isLarge = false }) {
  const { t } = useTranslation("countries");
  const missingServices = EMERGENCY_SERVICES.filter(
    (service) => !country?.[service],
  );
  const hasNoNumber = missingServices.length === EMERGENCY_SERVICES.length;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {hasNoNumber ? (
          <CallButton
            number={MOBILE_EMERGENCY_NUMBER}
            caption={t("call.mobileCaption")}
            icon="phone"
            tone="info"
            isLarge={isLarge}
          />
        ) : (
          EMERGENCY_SERVICES.map((service) => (
            <ServiceCallButton
              key={service}
              service={service}
              number={country[service]}
              isLarge={isLarge}
            />
          ))
        )}
      </View>
      {country && missingServices.length > 0 && (
        <Text variant="caption" tone="muted">
          {t(hasNoNumber ? "missing.all" : "missing.some", {
            services: missingServices
              .map((service) => t(`service.${service}`))
              .join(", "),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
