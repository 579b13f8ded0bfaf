import { useCallback, useEffect, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";
import { logError } from "~/runtime/logError";

export const RESTORE_ID = "restore";

const LOADING_CATALOG = { status: "loading", products: [] };

/**
 * @returns {{
 *   catalog: { status: "loading" | "failed" | "loaded", products: object[] },
 *   pendingId: string | null,
 *   outcome: "purchased" | "cancelled" | "purchaseFailed" | "restored" | "nothingToRestore" | "restoreFailed" | null,
 *   reloadCatalog: () => void,
 *   purchaseProduct: (productId: string) => Promise<void>,
 *   restorePurchases: () => Promise<void>,
 * }} `pendingId` is the product being purchased, or `RESTORE_ID`.
 */
export function usePurchases() {
  const { purchases } = useRuntime().services;
  const [catalog, setCatalog] = useState(LOADING_CATALOG);
  const [pendingId, setPendingId] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const loadCatalog = useCallback(
    () =>
      purchases.getProducts().then(
        (products) => setCatalog({ status: "loaded", products }),
        (error) => {
          logError(error);
          setCatalog({ status: "failed", products: [] });
        },
      ),
    [purchases],
  );

  useEffect(() => {
    loadCatalog();
  }, [loadCatalog]);

  function reloadCatalog() {
    setCatalog(LOADING_CATALOG);
    loadCatalog();
  }

  async function runTransaction(id, failureOutcome, getOutcome) {
    setPendingId(id);
    setOutcome(null);
    try {
      setOutcome(await getOutcome());
    } catch (error) {
      logError(error);
      setOutcome(failureOutcome);
    }
    setPendingId(null);
  }

  function purchaseProduct(productId) {
    return runTransaction(productId, "purchaseFailed", () =>
      purchases.purchase(productId),
    );
  }

  function restorePurchases() {
    return runTransaction(RESTORE_ID, "restoreFailed", async () => {
      const productIds = await purchases.restore();
      return productIds.length > 0 ? "restored" : "nothingToRestore";
    });
  }

  return {
    catalog,
    pendingId,
    outcome,
    reloadCatalog,
    purchaseProduct,
    restorePurchases,
  };
}
