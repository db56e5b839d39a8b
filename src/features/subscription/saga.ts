import type {SagaIterator} from 'redux-saga';
import {call, fork, put, takeEvery, takeLeading} from 'redux-saga/effects';

import {createRequest, serve} from 'data/redux/requests';
import {
  currentState,
  isReturn,
  type Environment,
} from 'data/redux/sagas/environment';
import {entitlementActions} from 'data/redux/slices/entitlement';
import {holdsTimes, timerActions} from 'data/redux/slices/timer';
import {within} from 'data/redux/timeout';
import {grantsPro} from 'domain/entitlement';
import type {Billing, Product, PurchaseOutcome} from 'services/billing';

const QUERY_TIMEOUT_MS = 8000;
/** A purchase waits on the coach, who may be typing a password or a card number. */
const PURCHASE_TIMEOUT_MS = 180_000;

export type StoreAnswer = PurchaseOutcome | 'nothingToRestore' | 'unavailable';

/** Answers with no products when the store is unavailable. */
export const loadProducts = createRequest<void, Product[]>('loadProducts');
export const purchase = createRequest<string, StoreAnswer>('purchase');
export const restore = createRequest<void, StoreAnswer>('restore');

export function* subscriptionSaga({
  services: {billing, network, clocks},
}: Environment): SagaIterator {
  const askStore = <Answer>(
    ask: (store: Billing) => Promise<Answer>,
    timeoutMs = QUERY_TIMEOUT_MS,
  ) =>
    within(timeoutMs, async () => {
      if (!billing || (await network.isOffline())) {
        throw new Error('The store is unavailable');
      }
      return ask(billing);
    });

  const record = (isPro: boolean) =>
    put(
      entitlementActions.checked({
        isPro,
        checkedAt: new Date(clocks.wallMs()).toISOString(),
      }),
    );

  /** A race that has begun is never touched, and neither is one that Undo could bring back. */
  function* leaveLapsedCompetition(): SagaIterator {
    const {timer, entitlement} = yield* currentState();
    if (
      timer.board.event &&
      !holdsTimes(timer) &&
      !grantsPro(entitlement, clocks.wallMs())
    ) {
      yield put(timerActions.setEvent({event: null}));
    }
  }

  function* refresh(): SagaIterator {
    try {
      const {checkedAt} = (yield* currentState()).entitlement;
      const {isPro}: {isPro: boolean} = yield askStore(store =>
        store.getEntitlement(),
      );
      // A purchase made in the meantime is newer than this answer.
      if ((yield* currentState()).entitlement.checkedAt === checkedAt) {
        yield record(isPro);
      }
    } catch {
      // The cached answer stands until it is seven days old.
    }
    yield call(leaveLapsedCompetition);
  }

  function* buy(productId: string): SagaIterator<StoreAnswer> {
    const outcome: PurchaseOutcome = yield askStore(
      store => store.purchase(productId),
      PURCHASE_TIMEOUT_MS,
    );
    if (outcome === 'purchased') {
      yield record(true);
    }
    return outcome;
  }

  function* restorePurchase(): SagaIterator<StoreAnswer> {
    const {isPro}: {isPro: boolean} = yield askStore(
      store => store.restore(),
      PURCHASE_TIMEOUT_MS,
    );
    yield record(isPro);
    return isPro ? 'purchased' : 'nothingToRestore';
  }

  function* listProducts(): SagaIterator<Product[]> {
    return yield askStore(store => store.getProducts());
  }

  const unavailable = (): StoreAnswer => 'unavailable';
  yield serve(loadProducts, listProducts, () => []);
  yield serve(purchase, buy, unavailable);
  yield serve(restore, restorePurchase, unavailable);
  yield takeEvery(
    [timerActions.saveLanded, timerActions.discardSwims],
    leaveLapsedCompetition,
  );
  yield takeLeading(isReturn, refresh);
  yield fork(refresh);
}
