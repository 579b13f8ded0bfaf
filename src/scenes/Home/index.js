import { selectActiveAlert } from "~/alert/selectors";
import { Screen } from "~/components";
import { CheckInBanner } from "~/containers/CheckInBanner";
import { EmergencyNumbers } from "~/containers/EmergencyNumbers";
import { ReadinessBanner } from "~/containers/ReadinessBanner";
import { SosButton } from "~/containers/SosButton";
import { useAppStore } from "~/hooks/useAppStore";
import { useIsLargeText } from "~/hooks/useIsLargeText";

import { ActiveAlertBanner } from "./ActiveAlertBanner";
import { FailedPhotoBanner } from "./FailedPhotoBanner";
import { HomeHeader } from "./HomeHeader";
import { ToolTiles } from "./ToolTiles";
import { UnsentAllClearBanner } from "./UnsentAllClearBanner";

export function Home({ navigation }) {
  const activeAlert = useAppStore("outbox", selectActiveAlert);
  // With large text, banners above the button could push it out of view.
  const isSosFirst = useIsLargeText();
  const sosButton = (
    <SosButton onAddContact={() => navigation.navigate("Contacts")} />
  );
  return (
    <Screen header={<HomeHeader />} testID="home-screen">
      {isSosFirst && sosButton}
      {activeAlert ? (
        <ActiveAlertBanner alert={activeAlert} />
      ) : (
        <>
          <UnsentAllClearBanner />
          <ReadinessBanner />
          <FailedPhotoBanner />
        </>
      )}
      <CheckInBanner />
      {!isSosFirst && sosButton}
      <EmergencyNumbers variant="home" />
      <ToolTiles />
    </Screen>
  );
}
