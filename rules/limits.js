export const MAX_ACTIVE_ORDERS = 3;
export const MAX_OFFERS_LISTED = 100;
export const MAX_PRESENCE_MINUTES = 16 * 60;
export const MAX_LOGIN_LENGTH = 100;
export const MAX_PASSWORD_LENGTH = 200;

export const isAtOrderLimit = (activeCount) => activeCount >= MAX_ACTIVE_ORDERS;
