import { StyleSheet } from "react-native";

import { Card } from "~/components";
import { spacing } from "~/theme";

import { DeliveryRow } from "./DeliveryRow";
import { groupByContact } from "./groupByContact";

export function DeliveryList({ deliveries, children }) {
  if (deliveries.length === 0) return null;
  return (
    <Card style={styles.card}>
      {groupByContact(deliveries).flatMap((group) =>
        group.map((delivery, index) => (
          <DeliveryRow
            key={delivery.id}
            delivery={delivery}
            isFirstOfContact={index === 0}
          />
        )),
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
