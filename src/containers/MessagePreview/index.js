import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Section, Text } from "~/components";
import { radii, spacing, useAppTheme } from "~/theme";

const MAX_UNABRIDGED_LENGTH = 600;
const EXCERPT_LENGTH = 240;
const LINK_PATTERN = /(https:\/\/\S+)/;

// Keeps both ends, because the location and the sender come last.
function abridgeText(text) {
  const characters = [...text];
  const start = characters.slice(0, EXCERPT_LENGTH).join("");
  const end = characters.slice(-EXCERPT_LENGTH).join("");
  return `${start}\n[…]\n${end}`;
}

/** Shows `text` as a contact's messaging app would. */
export function MessagePreview({ text, footnote }) {
  const { t } = useTranslation("editor");
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNABRIDGED_LENGTH;
  const visibleText = isLong && !isExpanded ? abridgeText(text) : text;

  return (
    <Section title={t("preview.title")} footnote={footnote}>
      <View style={[styles.bubble, { backgroundColor: colors.bubble }]}>
        <Text testID="message-preview">
          {visibleText.split(LINK_PATTERN).map((segment, index) =>
            LINK_PATTERN.test(segment) ? (
              <Text key={index} tone="primary" style={styles.link}>
                {segment}
              </Text>
            ) : (
              segment
            ),
          )}
        </Text>
      </View>
      {isLong && (
        <Button
          variant="text"
          size="compact"
          label={t(isExpanded ? "preview.collapse" : "preview.expand")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  bubble: {
    marginRight: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
  },
  link: { textDecorationLine: "underline" },
});
