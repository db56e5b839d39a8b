import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {shallowEqual} from 'react-redux';

import {requiredContext} from 'context/required';
import {useServices} from 'context/services';
import {useAppSelector} from 'data/redux/hooks';
import {grantsPro} from 'domain/entitlement';

import Paywall, {type PaidFeature} from './paywall';

interface ProGate {
  isPro: boolean;
  /** Runs the action now, or opens the paywall and runs it after a purchase. */
  withPro(feature: PaidFeature | null, action?: () => void): void;
}

const [Provider, useProGate] = requiredContext<ProGate>('ProGate');
export {useProGate};

export function ProGateProvider({children}: {children: ReactNode}) {
  const {clocks} = useServices();
  const entitlement = useAppSelector(state => state.entitlement, shallowEqual);
  const [waiting, setWaiting] = useState<{
    feature: PaidFeature | null;
    action?: () => void;
  }>();
  const isPro = grantsPro(entitlement, clocks.wallMs());

  useEffect(() => {
    if (isPro && waiting) {
      setWaiting(undefined);
      waiting.action?.();
    }
  }, [isPro, waiting]);

  const gate = useMemo<ProGate>(
    () => ({
      isPro,
      withPro: (feature, action) => setWaiting({feature, action}),
    }),
    [isPro],
  );

  return (
    <Provider value={gate}>
      {children}
      {waiting && !isPro && (
        <Paywall
          reason={waiting.feature}
          onClose={() => setWaiting(undefined)}
        />
      )}
    </Provider>
  );
}
