import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { searchCountries } from "~/countries/searchCountries";

const DEBOUNCE_MS = 120;

/** Returns the field's `text` and `setText`, the debounced `query` and its `countries`. */
export function useCountrySearch() {
  const { language } = useTranslation().i18n;
  const [text, setText] = useState("");
  const [query, setQuery] = useState("");

  const setQueryDebounced = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);
  useEffect(() => {
    setQueryDebounced(text.trim());
    return setQueryDebounced.cancel;
  }, [text, setQueryDebounced]);

  const countries = useMemo(
    () => searchCountries(query, language),
    [query, language],
  );
  return { text, setText, query, countries };
}
