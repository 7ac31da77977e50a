import { restoreSession } from '../session/signIn.js';
import { tidyShelf } from '../storage/tidyShelf.js';
import { replayOutbox } from './replay.js';
import { selectWaitingCount } from './slice.js';

/** For the background task, which may be all that runs. Resolves to whether the outbox is empty. */
export const replayInBackground = () => async (dispatch, getState) => {
  await dispatch(restoreSession());
  await dispatch(replayOutbox({ afresh: true }));
  await dispatch(tidyShelf());
  return selectWaitingCount(getState()) === 0;
};
