import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Section, Text } from "~/components";
import { CallButtonRow, ServiceCallButton } from "~/containers/CallButtons";
import { EMERGENCY_SERVICES } from "~/countries/countries";
import { spacing } from "~/theme";

export function OtherNumbers({ alternates }) {
  const { t } = useTranslation("countries");
  const services = EMERGENCY_SERVICES.filter(
    (service) => alternates[service].length > 0,
  );
  if (services.length === 0) return null;

  return (
    <Section title={t("detail.otherNumbers")}>
      <Card style={styles.card}>
        {services.map((service) => (
          <View key={service} style={styles.service}>
            <Text variant="label" style={styles.serviceName}>
              {t(`service.${service}`)}
            </Text>
            <CallButtonRow>
              {alternates[service].map((number) => (
                <ServiceCallButton
                  key={number}
                  service={service}
                  number={number}
                  hasCaption={false}
                />
              ))}
            </CallButtonRow>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  service: { gap: spacing.xs },
  serviceName: { paddingLeft: spacing.xs },
});
