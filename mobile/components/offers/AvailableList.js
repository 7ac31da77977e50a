import { useState } from 'react';
import { useOfferChoices } from '../../hooks/offers/useOfferChoices';
import { useHasOfferList } from '../../hooks/offers/useOffers';
import { EmptyState } from '../common/EmptyState';
import { Page } from '../common/Page';
import { PullToRefresh } from '../orders/PullToRefresh';
import { NoOffers } from './NoOffers';
import { OfferChoicesSheet } from './OfferChoicesSheet';
import { OfferRows } from './OfferRows';
import { OfferToolbar } from './OfferToolbar';

export function AvailableList({ onOpen }) {
  const hasList = useHasOfferList();
  const { sort, venueTypes } = useOfferChoices();
  const [showingSetAside, showSetAside] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const noOffers = <NoOffers onShowSetAside={showSetAside} />;
  if (!hasList) return <Page refreshControl={<PullToRefresh />}>{noOffers}</Page>;

  return (
    <>
      <OfferRows
        // A change that the courier asked for starts the list afresh.
        key={`${showingSetAside} ${sort} ${venueTypes}`}
        showingSetAside={showingSetAside}
        onOpen={onOpen}
        header={
          <OfferToolbar
            showingSetAside={showingSetAside}
            onShowSetAside={showSetAside}
            onChoose={() => setChoosing(true)}
          />
        }
        empty={showingSetAside ? <EmptyState state="noneSetAside" /> : noOffers}
      />
      {choosing && <OfferChoicesSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
