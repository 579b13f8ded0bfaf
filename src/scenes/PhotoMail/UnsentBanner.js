import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { selectPhotoMails } from "~/photoMail/createPhotoMail";
import { describePhotoMail } from "~/photoMail/describePhotoMail";

const countUnsentPhotos = (outboxState) =>
  selectPhotoMails(outboxState).filter(
    (entry) => describePhotoMail(entry).status !== "sent",
  ).length;

export function UnsentBanner() {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const unsentCount = useAppStore("outbox", countUnsentPhotos);
  if (unsentCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="clock-outline"
      message={t("unsent", { count: unsentCount })}
      onPress={() => navigation.navigate("PhotoOutbox")}
    />
  );
}
