import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "~/components";
import { EmergencyNumbers } from "~/containers/EmergencyNumbers";
import { EndAlertActions } from "~/containers/EndAlertActions";

export function ActiveAlertFooter({ alert }) {
  const { t } = useTranslation("alert");
  const navigation = useNavigation();
  return (
    <>
      {!alert.testMode && (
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
      )}
      <EndAlertActions alert={alert} />
    </>
  );
}
