import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card, ListRow } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";

export function RecipientsCard({ lineCount }) {
  const { t } = useTranslation("photoMail");
  const navigation = useNavigation();
  const recipients = useAppStore("settings", (state) => state.photoRecipients);
  const hasRecipients = recipients.length > 0;
  return (
    <Card>
      <ListRow
        icon={hasRecipients ? "email-outline" : "email-plus-outline"}
        title={t("recipients.summary", { count: recipients.length })}
        subtitle={
          hasRecipients ? recipients.join(", ") : t("recipients.choose")
        }
        subtitleLineCount={lineCount}
        onPress={() => navigation.navigate("PhotoRecipients")}
      />
    </Card>
  );
}
