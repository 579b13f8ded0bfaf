import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Button, Card, RadioRow, Section } from "~/components";

// Android names its standard labels in English. Any other label is the user's own.
const STANDARD_LABELS = ["mobile", "home", "work", "other"];

export function PhoneBookChoice({ entry, onConfirm, onDismiss }) {
  const { t } = useTranslation("contacts");
  const [phoneIndex, setPhoneIndex] = useState(0);
  const [emailIndex, setEmailIndex] = useState(0);

  return (
    <BottomSheet
      isVisible
      title={entry.name || t("phoneBook.choose")}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t("common:continue")}
          onPress={() => onConfirm({ phoneIndex, emailIndex })}
        />
      }
    >
      <OptionGroup
        title={t("phoneBook.phones")}
        icon="phone-outline"
        options={entry.phones}
        selectedIndex={phoneIndex}
        onSelect={setPhoneIndex}
      />
      <OptionGroup
        title={t("phoneBook.emails")}
        icon="email-outline"
        options={entry.emails}
        selectedIndex={emailIndex}
        onSelect={setEmailIndex}
      />
    </BottomSheet>
  );
}

function OptionGroup({ title, icon, options, selectedIndex, onSelect }) {
  const { t } = useTranslation("contacts");
  if (options.length < 2) {
    return null;
  }
  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title}>
        {options.map(({ label, value }, index) => (
          <RadioRow
            key={value}
            icon={icon}
            title={value}
            subtitle={
              STANDARD_LABELS.includes(label)
                ? t(`phoneBook.labels.${label}`)
                : label
            }
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </Card>
    </Section>
  );
}
