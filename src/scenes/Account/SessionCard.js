import { useTranslation } from "react-i18next";

import { Avatar, Banner, Card, ListRow } from "~/components";

export function SessionCard({ email, isRevoked }) {
  const { t } = useTranslation("account");
  if (isRevoked) {
    return (
      <Banner
        tone="warning"
        title={t("revoked.title", { email })}
        message={t("revoked.message")}
      />
    );
  }
  return (
    <Card>
      {email === null ? (
        <ListRow
          icon="account-circle-outline"
          title={t("signedOut.title")}
          subtitle={t("signedOut.subtitle")}
        />
      ) : (
        <ListRow
          leading={<Avatar name={email} />}
          title={email}
          subtitle={t("signedIn")}
        />
      )}
    </Card>
  );
}
