import { selectActiveAlert } from "~/alert/selectors";
import { Screen } from "~/components";
import { CheckInBanner } from "~/containers/CheckInBanner";
import { EmergencyNumbers } from "~/containers/EmergencyNumbers";
import { ReadinessBanner } from "~/containers/ReadinessBanner";
import { SosButton } from "~/containers/SosButton";
import { useAppStore } from "~/hooks/useAppStore";

import { ActiveAlertBanner } from "./ActiveAlertBanner";
import { HomeHeader } from "./HomeHeader";
import { ToolTiles } from "./ToolTiles";

export function Home({ navigation }) {
  const activeAlert = useAppStore("outbox", selectActiveAlert);
  return (
    <Screen header={<HomeHeader />} testID="home-screen">
      {activeAlert ? (
        <ActiveAlertBanner alert={activeAlert} />
      ) : (
        <ReadinessBanner />
      )}
      <CheckInBanner />
      <SosButton onAddContact={() => navigation.navigate("Contacts")} />
      <EmergencyNumbers variant="home" />
      <ToolTiles />
    </Screen>
  );
}
