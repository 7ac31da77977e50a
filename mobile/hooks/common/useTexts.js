import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { textsFor } from '../../locales';

const selectTexts = createSelector(
  // Coming to the front is an input because the phone's language may have changed meanwhile.
  [
    ({ device }) => device.language,
    ({ session }) => session.service?.timeZone,
    ({ device }) => device.inFront,
  ],
  textsFor,
);

/** `{t, format, locale}` in the courier's language. */
export const useTexts = () => useSelector(selectTexts);
