import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FormTextField, Icon, Touchable } from "~/components";
import {
  formatPhoneNumber,
  getPhoneRegion,
} from "~/contacts/formatPhoneNumber";
import { parsePhoneNumber } from "~/contacts/parsePhoneNumber";
import { CountryFlag } from "~/containers/CountryFlag";
import { CountryPicker } from "~/containers/CountryPicker";
import { getCountryName } from "~/countries/countries";
import { sizes, spacing } from "~/theme";

export function PhoneField({ control, text }) {
  const { t, i18n } = useTranslation("contacts");
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { field: region } = useController({ control, name: "regionCode" });
  const phone = parsePhoneNumber(text, region.value);
  const formattedPhone = phone && formatPhoneNumber(phone);
  // A number in international format names its own country.
  const regionCode = (phone && getPhoneRegion(phone)) ?? region.value;
  const country = getCountryName(regionCode, i18n.language);

  function selectRegion(code) {
    region.onChange(code);
    setIsPickerVisible(false);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        label={t("form.phone")}
        helper={
          formattedPhone && formattedPhone !== text
            ? t("form.international", { phone: formattedPhone })
            : undefined
        }
        inputMode="tel"
        autoComplete="off"
        inputStyle={styles.input}
        leading={
          <Touchable
            label={
              country ? t("form.country", { country }) : t("form.chooseCountry")
            }
            onPress={() => setIsPickerVisible(true)}
            style={styles.region}
          >
            {country ? (
              <CountryFlag code={regionCode} />
            ) : (
              <Icon name="earth" tone="muted" />
            )}
            <Icon name="menu-down" tone="muted" />
          </Touchable>
        }
      />
      <CountryPicker
        isVisible={isPickerVisible}
        selectedCode={regionCode}
        showsCallingCode
        onSelect={selectRegion}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  region: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
  },
  input: { paddingLeft: spacing.xs },
});
