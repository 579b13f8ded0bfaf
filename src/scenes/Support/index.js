import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  Screen,
} from "~/components";
import { useAppTheme } from "~/theme";

import { RESTORE_ID, usePurchases } from "./usePurchases";

const OUTCOME_BANNERS = {
  purchased: { tone: "success", icon: "heart" },
  cancelled: { tone: "neutral" },
  purchaseFailed: { tone: "error" },
  restored: { tone: "success", icon: "heart" },
  nothingToRestore: { tone: "neutral" },
  restoreFailed: { tone: "error" },
};

export function Support() {
  const { t } = useTranslation("settings");
  const { colors } = useAppTheme();
  const {
    catalog,
    pendingId,
    outcome,
    reloadCatalog,
    purchaseProduct,
    restorePurchases,
  } = usePurchases();

  if (catalog.products.length === 0) {
    return (
      <Screen testID="support-screen" title={t("support.title")}>
        <EmptyCatalog status={catalog.status} onRetry={reloadCatalog} />
      </Screen>
    );
  }

  return (
    <Screen
      testID="support-screen"
      title={t("support.title")}
      footer={
        outcome && (
          <Banner
            {...OUTCOME_BANNERS[outcome]}
            isAnnounced
            message={t(`support.outcomes.${outcome}`)}
          />
        )
      }
    >
      <EmptyState
        icon="hand-heart-outline"
        title={t("support.headline")}
        message={t("support.pitch")}
      />
      <Card>
        {catalog.products.map(({ id, title, price }) => (
          <ListRow
            key={id}
            icon="heart-outline"
            title={title}
            value={price}
            trailing={
              pendingId === id && <ActivityIndicator color={colors.primary} />
            }
            aria-busy={pendingId === id}
            isDisabled={pendingId !== null}
            onPress={() => purchaseProduct(id)}
          />
        ))}
      </Card>
      <Button
        variant="text"
        label={t("support.restore")}
        isLoading={pendingId === RESTORE_ID}
        isDisabled={pendingId !== null}
        onPress={restorePurchases}
      />
    </Screen>
  );
}

function EmptyCatalog({ status, onRetry }) {
  const { t } = useTranslation("settings");
  if (status === "loading") {
    return <EmptyState isLoading title={t("support.loading")} />;
  }
  if (status === "failed") {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("support.loadFailed.title")}
        message={t("support.loadFailed.message")}
        action={{ label: t("common:retry"), onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon="hand-heart-outline"
      title={t("support.noProducts.title")}
      message={t("support.noProducts.message")}
    />
  );
}
