import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, ListRow, RadioRow, Section } from "~/components";
import { useAppStore } from "~/hooks/useAppStore";
import { useRuntime } from "~/hooks/useRuntime";

/** Edits the setting `name`, whose `values` are labelled by `settings:<name>.<value>`. */
export function ChoiceRow({ icon, name, values, footnote }) {
  const { t } = useTranslation("settings");
  const { stores } = useRuntime();
  const selectedValue = useAppStore("settings", (state) => state[name]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(`${name}.title`);

  function selectValue(value) {
    stores.settings.setState({ [name]: value });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={t(`${name}.${selectedValue}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <Section footnote={footnote}>
          <Card role="radiogroup" aria-label={title}>
            {values.map((value) => (
              <RadioRow
                key={value}
                title={t(`${name}.${value}`)}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </Card>
        </Section>
      </BottomSheet>
    </>
  );
}
