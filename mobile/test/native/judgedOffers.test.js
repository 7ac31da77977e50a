import { renderHook, waitFor } from '@testing-library/react-native';
import { useTripForOffers } from '../../hooks/offers/useAssessment';
import { useJudgedOffers } from '../../hooks/offers/useJudgedOffers';

jest.mock('../../hooks/offers/useAssessment', () => ({ assessOnce: jest.fn(), useTripForOffers: jest.fn() }));

test('a new offer shows at once while a long list is being judged for a new trip', async () => {
  const listed = Array.from({ length: 100 }, (_, id) => ({ id }));
  useTripForOffers.mockReturnValue('old trip');
  const { result, rerender } = renderHook((offers) => useJudgedOffers(offers, { covered: false }), {
    initialProps: listed,
  });

  const offers = [...listed, { id: 'new' }];
  useTripForOffers.mockReturnValue('new trip');
  rerender(offers);
  expect(result.current).toEqual({ offers, trip: 'old trip' });
  await waitFor(() => expect(result.current).toEqual({ offers, trip: 'new trip' }), { timeout: 30_000 });
});
