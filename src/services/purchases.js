/** No store account is connected, so a release build offers no products. */
export const purchases = {
  getProducts: async () => [],
  async purchase(id) {
    throw new Error(`Product ${id} is not for sale.`);
  },
  restore: async () => [],
};
