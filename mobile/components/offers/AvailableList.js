import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { WAITS } from '../../constants/waits';
import {
  useJustChanged,
  useLinks,
  useOfferChoices,
  useOfferListState,
  usePresence,
  useRefresh,
  useTexts,
} from '../../hooks';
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

/** Whether the list has been covered for so long that the courier's place in it is no longer worth keeping. */
function useIsLongCovered() {
  const focused = useIsFocused();
  const isRecent = useJustChanged(focused, WAITS.keepPlaceMs);
  return !focused && !isRecent;
}

export function AvailableList({ onOpen }) {
  const { hasList } = useOfferListState();
  const { sort, venueTypes } = useOfferChoices();
  const [showingSetAside, showSetAside] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const isLongCovered = useIsLongCovered();
  const noOffers = <NoOffers onShowSetAside={showSetAside} />;
  if (!hasList) return <Page refreshControl={<PullToRefresh />}>{noOffers}</Page>;

  return (
    <>
      <OfferRows
        // A change that the courier asked for starts the list afresh, and so does coming back from a trip.
        key={`${showingSetAside} ${sort} ${venueTypes} ${isLongCovered}`}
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
