import { useState } from 'react';
import { useAccountStores } from '../../context/account';

export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { cache, outbox } = useAccountStores();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void outbox.courier.deliver();
    void cache.refreshAll().then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
