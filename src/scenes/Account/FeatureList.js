import { useTranslation } from "react-i18next";

import { Card, ListRow, Section } from "~/components";

const FEATURE_ICONS = {
  emailAlerts: "email-outline",
  photoMail: "camera-outline",
  checkIn: "timer-outline",
};

export function FeatureList() {
  const { t } = useTranslation("account");
  return (
    <Section title={t("features.title")} footnote={t("features.footnote")}>
      <Card>
        {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`features.${name}.title`)}
            subtitle={t(`features.${name}.subtitle`)}
          />
        ))}
      </Card>
    </Section>
  );
}
