import { bindActionCreators } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import * as links from '../../store/device/links';

/** The given action creators, as functions that dispatch. */
export const useActions = (creators) => bindActionCreators(creators, useDispatch());

/** What leaves the app. */
export const useLinks = () => useActions({ ...links });
