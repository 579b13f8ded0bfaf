import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "~/components";
import {
  EMERGENCY_SERVICES,
  MOBILE_EMERGENCY_NUMBER,
} from "~/countries/countries";
import { spacing } from "~/theme";

import { CallButton } from "./CallButton";

export const SERVICE_ICONS = {
  police: "police-badge",
  fire: "fire",
  ambulance: "ambulance",
};

export function CallButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** Calls `number` for `service`. A null `number` calls 112 instead. */
export function ServiceCallButton({
  service,
  number,
  hasCaption = true,
  isLarge,
}) {
  const { t } = useTranslation("countries");
  const serviceName = t(`service.${service}`);
  const dialledNumber = number ?? MOBILE_EMERGENCY_NUMBER;
  return (
    <CallButton
      number={dialledNumber}
      caption={hasCaption ? serviceName : null}
      label={t(number ? "call.label" : "call.unknownLabel", {
        service: serviceName,
        number: dialledNumber,
      })}
      icon={number ? SERVICE_ICONS[service] : "help-circle-outline"}
      tone={number ? service : "neutral"}
      isLarge={isLarge}
    />
  );
}

function MobileCallButton({ isLarge }) {
  const { t } = useTranslation("countries");
  return (
    <CallButton
      number={MOBILE_EMERGENCY_NUMBER}
      caption={t("call.mobileCaption")}
      label={t("call.label", {
        service: t("call.mobileCaption"),
        number: MOBILE_EMERGENCY_NUMBER,
      })}
      icon="phone"
      tone="info"
      isLarge={isLarge}
    />
  );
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
      <CallButtonRow>
        {hasNoNumber ? (
          <MobileCallButton isLarge={isLarge} />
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
      </CallButtonRow>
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
