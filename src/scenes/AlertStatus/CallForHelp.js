import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "~/components";
import { EmergencyNumbers } from "~/containers/EmergencyNumbers";

export function CallForHelp() {
  const { t } = useTranslation("alert");
  const navigation = useNavigation();
  return (
    <EmergencyNumbers
      variant="alert"
      headerAction={
        <Button
          variant="tonal"
          size="compact"
          icon="alarm-light-outline"
          label={t("status.siren")}
          onPress={() => navigation.navigate("Sound", { name: "siren" })}
        />
      }
    />
  );
}
