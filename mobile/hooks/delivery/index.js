export * from './useLeadOn';
export * from './useLeadingScroll';
export * from './useOrder';
export * from './useOrderActions';
export * from './usePlan';
export * from './useRoute';
export * from './useTrip';
