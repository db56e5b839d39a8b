import {useCallback, useEffect, useState} from 'react';

import {useRequest} from 'data/redux/hooks';
import {
  loadProducts,
  purchase,
  restore,
  type StoreAnswer,
} from 'features/subscription/saga';
import type {Product} from 'services/billing';

type Task = 'load' | 'purchase' | 'restore';

export function usePaywallViewModel() {
  const requestProducts = useRequest(loadProducts);
  const requestPurchase = useRequest(purchase);
  const requestRestore = useRequest(restore);
  const [products, setProducts] = useState<Product[]>([]);
  const [chosenId, choose] = useState<string>();
  const [busyWith, setBusyWith] = useState<Task | null>('load');
  const [answer, setAnswer] = useState<StoreAnswer | null>(null);

  const perform = useCallback(
    async (task: Task, work: () => Promise<StoreAnswer | null>) => {
      setBusyWith(task);
      setAnswer(null);
      setAnswer(await work());
      setBusyWith(null);
    },
    [],
  );

  const load = useCallback(
    () =>
      perform('load', async () => {
        const found = await requestProducts();
        setProducts(found);
        choose(found[0]?.id);
        return found.length > 0 ? null : 'unavailable';
      }),
    [perform, requestProducts],
  );

  useEffect(() => {
    load();
  }, [load]);

  return {
    products,
    chosenId,
    choose,
    busyWith,
    answer,
    // Nothing is bought before its price has been shown.
    purchase: () =>
      chosenId ? perform('purchase', () => requestPurchase(chosenId)) : load(),
    restore: () => perform('restore', requestRestore),
  };
}
