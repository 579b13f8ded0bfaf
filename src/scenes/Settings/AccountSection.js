import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { isSignedIn } from "~/account/isSignedIn";
import { Card, ListRow, Section } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";

export function AccountSection() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const account = useAppStore("account");

  return (
    <Section title={t("sections.account")}>
      <Card>
        {isSignedIn(account) ? (
          <ListRow
            icon="account-circle-outline"
            title={account.email}
            subtitle={t("account.signedIn")}
            onPress={() => navigation.navigate("Account")}
          />
        ) : (
          <ListRow
            icon={
              account.isRevoked
                ? "account-alert-outline"
                : "account-circle-outline"
            }
            iconTone={account.isRevoked ? "warning" : "primary"}
            title={t("common:signIn")}
            subtitle={t(
              account.isRevoked ? "account.revoked" : "account.signedOut",
            )}
            onPress={() => navigation.navigate("SignIn")}
          />
        )}
        <ListRow
          icon="heart-outline"
          title={t("support.title")}
          subtitle={t("support.description")}
          onPress={() => navigation.navigate("Support")}
        />
      </Card>
    </Section>
  );
}
