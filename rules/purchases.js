export const TEST_PURCHASE_DAYS = 30;
