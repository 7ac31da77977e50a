import { createApi } from '@reduxjs/toolkit/query/react';
import { accountThunk } from '../runtime/accountThunk.js';

async function baseQuery(url, { dispatch }) {
  const reply = await dispatch(accountThunk(({ call }) => call({ url })));
  if (reply?.kind === 'ok') return { data: reply.data };
  return { error: reply?.kind === 'unreachable' ? 'offline' : 'failed' };
}

const HISTORY = { providesTags: ['outdated'], keepUnusedDataFor: 3600 };
const MAP = { providesTags: (_data, error) => (error ? ['outdated'] : []) };
const pair = ({ lat, lon }) => `${lat},${lon}`;

/** What screens show and nothing else depends on. A read's `error` is offline or failed. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: ['outdated'],
  endpoints: ({ query }) => ({
    earnings: query({ ...HISTORY, query: ({ from, to }) => `/earnings?from=${from}&to=${to}` }),
    shifts: query({ ...HISTORY, query: (month) => `/shifts?month=${month}` }),
    route: query({
      ...MAP,
      query: ({ from, to }) => `/route?from=${pair(from)}&to=${pair(to)}`,
      // One entry for each destination, so that the last route there stays when the next can't be had.
      serializeQueryArgs: ({ queryArgs }) => pair(queryArgs.to),
      forceRefetch: ({ currentArg, previousArg }) =>
        !previousArg || pair(currentArg.from) !== pair(previousArg.from),
      keepUnusedDataFor: 1800,
    }),
    streets: query({ ...MAP, query: (box) => `/map/streets?bbox=${box}` }),
  }),
});

export const { useEarningsQuery, useShiftsQuery, useRouteQuery, useStreetsQuery } = reads;
/** Reads pay, shifts and whatever failed again. */
export const refreshReads = () => reads.util.invalidateTags(['outdated']);
