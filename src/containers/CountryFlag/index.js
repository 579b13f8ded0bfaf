import { Text } from "~/components";

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);

export function CountryFlag({ code, variant = "headline" }) {
  const emoji = String.fromCodePoint(
    ...[...code].map(
      (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
    ),
  );
  return (
    <Text aria-hidden variant={variant} allowFontScaling={false}>
      {emoji}
    </Text>
  );
}
