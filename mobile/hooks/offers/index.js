export * from './useAssessment';
export * from './useListHold';
export * from './useOffers';
export * from './useSteadyRows';
