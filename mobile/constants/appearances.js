export const VENUE_ICONS = { dark_store: 'cube', shop: 'storefront', restaurant: 'restaurant' };

export const STATUS_TONES = {
  available: 'neutral',
  assigned: 'warn',
  accepted: 'brand',
  at_venue: 'brand',
  picked_up: 'brand',
  at_guest: 'brand',
  delivered: 'good',
  cancelled: 'bad',
};

export const STAGE_ICONS = {
  accepted: 'hand-right',
  at_venue: 'storefront',
  picked_up: 'bag-handle',
  at_guest: 'location',
  delivered: 'flag',
};
