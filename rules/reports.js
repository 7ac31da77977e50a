export const REPORT_REASONS = [
  'missing_item',
  'damaged_package',
  'guest_unreachable',
  'venue_delay',
  'other',
];
export const MAX_COMMENT_LENGTH = 500;

/** Counts Unicode code points, so that an emoji is one character on the phone and on the server. */
export const commentLength = (comment) => [...comment].length;

export const canChangeReports = (orderStatus) => orderStatus !== 'delivered';
