import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { selectPhotoMails } from "~/photoMail/createPhotoMail";
import { describePhotoMail } from "~/photoMail/describePhotoMail";

const countFailedPhotos = (outboxState) =>
  selectPhotoMails(outboxState).filter(
    (entry) => describePhotoMail(entry).isFailed,
  ).length;

/** A photo can fail long after its screen was closed, and then waits for the user. */
export function FailedPhotoBanner() {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const failedCount = useAppStore("outbox", countFailedPhotos);
  if (failedCount === 0) return null;
  return (
    <Banner
      tone="error"
      icon="camera-outline"
      title={t("failed", { count: failedCount })}
      onPress={() => navigation.navigate("PhotoOutbox")}
    />
  );
}
