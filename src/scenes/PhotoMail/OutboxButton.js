import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components";

export function OutboxButton() {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  return (
    <IconButton
      icon="image-multiple-outline"
      label={t("outbox.title")}
      onPress={() => navigation.navigate("PhotoOutbox")}
    />
  );
}
