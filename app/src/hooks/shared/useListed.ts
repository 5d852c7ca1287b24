import { useEffect, useState } from 'react';
import { useAccountStores } from '../../context/account';
import { type Identified, idOf } from '../../services/change';
import { type Failure, localProblem } from '../../services/http';
import type { ListRead, Shown } from '../../services/read';
import { type Reading, useRead } from './useRead';

const NOT_LISTED: Failure = {
  ok: false,
  status: 404,
  problem: localProblem('not_found', 'It is not among your company’s records.'),
};

/** One record of a list that is read whole. It counts as missing once the list has been refreshed. */
export function useListed<Item extends Identified>(
  list: ListRead<Item>,
  id: string | undefined,
): Reading<Shown<Item>> {
  const { cache } = useAccountStores();
  const { data, failure } = useRead(list);
  const [isRefreshed, setRefreshed] = useState(false);
  useEffect(() => {
    void cache.refresh([list.path]).then(() => setRefreshed(true));
  }, [cache, list.path]);

  const item = data?.items.find((each) => idOf(each) === id);
  const isMissing = isRefreshed && !item;
  return { data: item, failure: failure ?? (isMissing ? NOT_LISTED : undefined) };
}
