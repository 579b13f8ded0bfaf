import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, Section } from "~/components";
import { CallButton, SERVICE_ICONS } from "~/containers/CallButtons";
import { EMERGENCY_SERVICES } from "~/countries/countries";
import { spacing } from "~/theme";

function OtherNumberButton({ number, services }) {
  const { t } = useTranslation("countries");
  const isShared = services.length > 1;
  return (
    <CallButton
      number={number}
      caption={services.map((service) => t(`service.${service}`)).join(", ")}
      icon={isShared ? "phone" : SERVICE_ICONS[services[0]]}
      tone={isShared ? "info" : services[0]}
      style={isShared && styles.fullRow}
    />
  );
}

/** Lists each alternate number once, with the services that it reaches. */
export function OtherNumbers({ alternates }) {
  const { t } = useTranslation("countries");
  const entries = [...new Set(Object.values(alternates).flat())]
    .map((number) => ({
      number,
      services: EMERGENCY_SERVICES.filter((service) =>
        alternates[service].includes(number),
      ),
    }))
    .sort((first, second) => second.services.length - first.services.length);
  if (entries.length === 0) return null;

  return (
    <Section title={t("detail.otherNumbers")}>
      <Card style={styles.card}>
        {entries.map((entry) => (
          <OtherNumberButton key={entry.number} {...entry} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.md,
    gap: spacing.sm,
  },
  fullRow: { flexBasis: "100%" },
});
