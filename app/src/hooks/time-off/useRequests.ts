import type { Page } from '@dutylane/domain/api/page';
import type { TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { Shown } from '../../services/read';
import * as timeOffApi from '../../services/time-off';
import { type PagedReading, usePages } from '../shared/usePages';
import { useSaved } from '../shared/useRead';

type Request = Shown<TimeOffRequest>;

/** A list that fits on one page is filtered here, which also works with no signal. */
function useList(
  status: 'pending' | 'history',
  typeId: string | undefined,
): PagedReading<Page<Request>> {
  const isLong = Boolean(useSaved(timeOffApi.requests({ status })).data?.nextCursor);
  const reading = usePages(timeOffApi.requests({ status, typeId: isLong ? typeId : undefined }));
  const { data } = reading;
  return {
    ...reading,
    data: data && {
      ...data,
      items: data.items.filter((request) => !typeId || request.typeId === typeId),
    },
  };
}

/** The pending requests and then, once all of those are loaded, the rest. */
export function useRequests(
  typeId: string | undefined,
): PagedReading<{ pending: Request[]; history: Request[] }> {
  const pending = useList('pending', typeId);
  const history = useList('history', typeId);
  const hasMorePending = Boolean(pending.data?.nextCursor);
  return {
    data: pending.data &&
      history.data && {
        pending: pending.data.items,
        history: hasMorePending ? [] : history.data.items,
      },
    failure: pending.failure ?? history.failure,
    loadMore: hasMorePending ? pending.loadMore : history.loadMore,
  };
}
