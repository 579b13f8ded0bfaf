export function createFakePurchases(phone) {
  function connectToStore() {
    const state = phone.getState();
    if (state.hasStoreFailure || !state.isOnline) {
      throw new Error("The store is unreachable.");
    }
    return state;
  }

  return {
    getProducts: async () => connectToStore().products,
    async purchase(id) {
      const { purchaseResult } = connectToStore();
      if (purchaseResult === "error") throw new Error("Payment declined.");
      if (purchaseResult === "purchased") {
        phone.addRecord("purchasedProductIds", id);
      }
      return purchaseResult;
    },
    restore: async () => [...new Set(connectToStore().purchasedProductIds)],
  };
}
