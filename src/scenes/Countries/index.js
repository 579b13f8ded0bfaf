import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";

import { EmptyState, Screen, SearchField, Text } from "~/components";
import { CallButtons } from "~/containers/CallButtons";
import { getCountry } from "~/countries/countries";
import { MAX_QUERY_LENGTH } from "~/countries/searchCountries";
import { groupByIndexLetter } from "~/countries/sortCountries";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useCountrySearch } from "~/hooks/useCountrySearch";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { spacing } from "~/theme";

import { CountryCard } from "./CountryCard";

function getBadge({ source, isGuess }) {
  if (source === "chosen") return "chosen";
  return isGuess ? "guess" : "detected";
}

function createSections({ countries, query, currentCode, language }) {
  if (query) {
    return countries.length > 0 ? [{ key: "results", data: countries }] : [];
  }
  const letterSections = groupByIndexLetter(countries, language).map(
    ([letter, data]) => ({ key: letter, letter, data }),
  );
  return currentCode
    ? [{ key: "current", data: [getCountry(currentCode)] }, ...letterSections]
    : letterSections;
}

const renderSectionHeader = ({ section: { letter } }) =>
  letter ? (
    <Text
      role="heading"
      variant="caption"
      weight="bold"
      tone="muted"
      style={styles.letter}
    >
      {letter}
    </Text>
  ) : null;

export function Countries() {
  const { t, i18n } = useTranslation("countries");
  const { language } = i18n;
  const { text, setText, query, countries } = useCountrySearch();
  const { currentCountry } = useCurrentCountry();
  const currentCode = currentCountry?.code;

  const sections = useMemo(
    () => createSections({ countries, query, currentCode, language }),
    [countries, query, currentCode, language],
  );
  useAnnouncement(query ? t("resultCount", { count: countries.length }) : null);

  return (
    <Screen title={t("title")} isScrollable={false}>
      <SearchField
        label={t("search")}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
      />
      <SectionList
        // A new list per query starts at the top, where the best match is.
        key={query}
        testID="country-list"
        sections={sections}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <CountryCard
            country={item}
            badge={item.code === currentCode ? getBadge(currentCountry) : null}
          />
        )}
        renderSectionHeader={renderSectionHeader}
        ListEmptyComponent={
          <>
            <EmptyState
              icon="map-search-outline"
              title={t("noMatch.title", { query })}
              message={t("noMatch.message")}
              style={styles.noMatch}
            />
            <CallButtons country={null} />
          </>
        }
        initialNumToRender={9}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        showsVerticalScrollIndicator={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  letter: { padding: spacing.xs, paddingBottom: spacing.sm },
  noMatch: { flexGrow: 0, paddingVertical: spacing.xl },
});
