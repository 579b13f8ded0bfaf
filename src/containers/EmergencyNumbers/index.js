import { useNavigation } from "@react-navigation/native";

import { useLocationRefreshOnFocus } from "~/hooks/useLocationRefreshOnFocus";

import { EmergencyNumbersView } from "./EmergencyNumbersView";

export { EmergencyNumbersView };

export function EmergencyNumbers({ variant, headerAction }) {
  const navigation = useNavigation();
  useLocationRefreshOnFocus();

  function openCountry(code) {
    if (code) {
      navigation.navigate("CountryDetail", { code });
    } else {
      navigation.navigate("Countries");
    }
  }

  return (
    <EmergencyNumbersView
      variant={variant}
      headerAction={headerAction}
      onPressCountry={openCountry}
    />
  );
}
