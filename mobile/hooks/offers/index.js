export * from './useListHold';
export * from './useOfferAssessment';
export * from './useOffers';
export * from './useSteadyRows';
