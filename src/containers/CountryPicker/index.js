import { getCountryCallingCode, isSupportedCountry } from "libphonenumber-js";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { BottomSheet, RadioRow, SearchField, Text } from "~/components";
import { CountryFlag } from "~/containers/CountryFlag";
import { getCountryName } from "~/countries/countries";
import { MAX_QUERY_LENGTH } from "~/countries/searchCountries";
import { useCountrySearch } from "~/hooks/useCountrySearch";
import { spacing } from "~/theme";

function CountryOptions({ selectedCode, showsCallingCode, onSelect }) {
  const { t, i18n } = useTranslation("countries");
  const { text, setText, query, countries } = useCountrySearch();

  const codes = countries
    .map(({ code }) => code)
    .filter((code) => !showsCallingCode || isSupportedCountry(code));
  const orderedCodes =
    query || !codes.includes(selectedCode)
      ? codes
      : [...new Set([selectedCode, ...codes])];

  const renderOption = ({ item: code }) => (
    <RadioRow
      leading={<CountryFlag code={code} />}
      title={getCountryName(code, i18n.language)}
      value={showsCallingCode ? `+${getCountryCallingCode(code)}` : null}
      isSelected={code === selectedCode}
      onPress={() => onSelect(code)}
      style={styles.row}
    />
  );

  return (
    <>
      <SearchField
        label={t("search")}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
      />
      <FlatList
        key={query}
        data={orderedCodes}
        keyExtractor={(code) => code}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.noMatch}>
            {t("noMatch.title", { query })}
          </Text>
        }
      />
    </>
  );
}

/** A searchable sheet of countries. `onSelect` receives a code; the caller hides the sheet. */
export function CountryPicker({ isVisible, onDismiss, ...optionProps }) {
  const { t } = useTranslation("countries");
  return (
    <BottomSheet
      isVisible={isVisible}
      isScrollable={false}
      title={t("pickerTitle")}
      onDismiss={onDismiss}
    >
      <CountryOptions {...optionProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  noMatch: { paddingVertical: spacing.xl },
});
