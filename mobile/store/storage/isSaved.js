import { noticeShown } from '../notices/slice.js';

/** Resolves to whether `writing` succeeded, and tells the courier if it did not. */
export const isSaved = (writing, { dispatch, services }) =>
  writing.then(
    () => true,
    (error) => {
      services.crashReports.record(error);
      dispatch(noticeShown({ kind: 'notSaved' }));
      return false;
    },
  );
