export * from './useLeadingScroll';
export * from './useNextStop';
export * from './useOrder';
export * from './useOrderActions';
export * from './usePlan';
export * from './useRoute';
export * from './useTrip';
