import { useTranslation } from "react-i18next";

import { Button } from "~/components";

export function PhoneBookButton({ onPress }) {
  const { t } = useTranslation("contacts");
  return (
    <Button
      variant="tonal"
      size="compact"
      icon="contacts-outline"
      label={t("phoneBook.choose")}
      onPress={onPress}
    />
  );
}
