import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Icon, Text, Touchable } from "~/components";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import { spacing } from "~/theme";

const TOOLS = [
  {
    name: "siren",
    icon: "alarm-light-outline",
    route: "Sound",
    params: { name: "siren" },
  },
  {
    name: "whistle",
    icon: "whistle-outline",
    route: "Sound",
    params: { name: "whistle" },
  },
  { name: "location", icon: "map-marker-outline", route: "Location" },
  { name: "photoMail", icon: "camera-outline", route: "PhotoMail" },
  { name: "countries", icon: "earth", route: "Countries" },
  { name: "checkIn", icon: "timer-outline", route: "CheckIn" },
];

export function ToolTiles() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const flexBasis = useIsLargeText() ? "45%" : "30%";
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ name, icon, route, params }) => (
        <Touchable
          key={name}
          label={t(`tools.${name}`)}
          onPress={() => navigation.navigate(route, params)}
          style={[styles.cell, { flexBasis }]}
        >
          <Card style={styles.tile}>
            <Icon name={icon} size={26} tone="primary" />
            <Text variant="captionStrong" align="center">
              {t(`tools.${name}`)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
  },
});
