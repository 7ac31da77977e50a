import { useDispatch } from 'react-redux';
import { openDialler, openInMaps, openPage, openSystemSettings, reportError } from '../../store/device/links';

/** What leaves the app. */
export function useLinks() {
  const dispatch = useDispatch();
  return {
    openPage: (url) => dispatch(openPage(url)),
    openInMaps: (point) => dispatch(openInMaps(point)),
    openDialler: (number) => dispatch(openDialler(number)),
    openSystemSettings: () => dispatch(openSystemSettings()),
    reportError: (error) => dispatch(reportError(error)),
  };
}
