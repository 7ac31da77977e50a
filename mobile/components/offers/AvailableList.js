import { useState } from 'react';
import { useLinks, useOfferChoices, useOfferListState, usePresence, useRefresh, useTexts } from '../../hooks';
import { Banner, Page, PullToRefresh, StateMessage } from '../common';
import { SystemSettingsBanner } from '../settings/SystemSettingsBanner';
import { OfferChoicesSheet } from './OfferChoicesSheet';
import { OfferRows } from './OfferRows';
import { OfferToolbar } from './OfferToolbar';

function PresenceOff() {
  const { t } = useTexts();
  const { problem, busy, toggle } = usePresence();
  const turnOn = { testID: 'presence-on', label: t('offers.turnPresenceOn'), busy, onPress: toggle };
  const Problem = problem === 'locationNeeded' ? SystemSettingsBanner : Banner;
  return (
    <>
      {problem ? <Problem title={t(`settings.problem.${problem}`)} /> : null}
      <StateMessage state="presenceOff" action={turnOn} />
    </>
  );
}

/** Says why no offer is shown, and what to do about it. */
function NoOffers({ onShowSetAside }) {
  const { t } = useTexts();
  const { state, setAsideCount: count } = useOfferListState();
  const { clearFilters } = useOfferChoices();
  const { openSystemSettings } = useLinks();
  const { refresh } = useRefresh();
  if (state === 'presenceOff') return <PresenceOff />;

  const actions = {
    locationNeeded: { label: t('common.openSettings'), onPress: openSystemSettings },
    filtered: { label: t('offers.clearFilters'), onPress: clearFilters },
    allSetAside: { label: t('offers.showSetAside', { count }), onPress: () => onShowSetAside(true) },
  };
  return <StateMessage state={state} action={actions[state]} onRetry={refresh} />;
}

export function AvailableList({ onOpen }) {
  const { hasList } = useOfferListState();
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
        empty={showingSetAside ? <StateMessage state="noneSetAside" /> : noOffers}
      />
      {choosing && <OfferChoicesSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
