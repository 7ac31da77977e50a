import { createSelector, lruMemoize } from '@reduxjs/toolkit';

const sameMembers = (a, b) => a.length === b.length && a.every((member, index) => member === b[index]);

/** A selector of a list that keeps its identity while its members do, so that nothing redraws in vain. */
export const listSelector = (inputs, compute) =>
  createSelector(inputs, compute, {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: sameMembers },
  });
