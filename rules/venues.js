export const VENUE_TYPES = ['dark_store', 'shop', 'restaurant'];
