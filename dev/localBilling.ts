import type {Billing, Product} from 'services/billing';
import type {KeyValueStorage} from 'services/storage';

export const BILLING_MODES = [
  'work',
  'cancel',
  'refuse',
  'fail',
  'hang',
] as const;
type BillingMode = (typeof BILLING_MODES)[number];

interface Account {
  isPro: boolean;
  mode: BillingMode;
}

const ACCOUNT_KEY = 'dev/billing';
const HANG_MS = 4000;

const PRODUCTS: Product[] = [
  {id: 'pro.yearly', period: 'year', price: '€29.99'},
  {id: 'pro.monthly', period: 'month', price: '€3.99'},
];

export type LocalBilling = ReturnType<typeof createLocalBilling>;

/** A store that charges nothing, and can be told to misbehave. */
export function createLocalBilling(storage: KeyValueStorage) {
  async function account(): Promise<Account> {
    const stored = (await storage.getMany([ACCOUNT_KEY]))[ACCOUNT_KEY];
    return stored ? JSON.parse(stored) : {isPro: false, mode: 'work'};
  }

  async function configure(change: Partial<Account>) {
    await storage.setMany({
      [ACCOUNT_KEY]: JSON.stringify({...(await account()), ...change}),
    });
  }

  async function reachStore() {
    const found = await account();
    if (found.mode === 'hang') {
      await new Promise<void>(resolve => setTimeout(resolve, HANG_MS));
    }
    if (found.mode === 'hang' || found.mode === 'fail') {
      throw new Error('Store unavailable, try later');
    }
    return found;
  }

  const getEntitlement = async () => ({isPro: (await reachStore()).isPro});

  const billing: Billing = {
    getEntitlement,
    restore: getEntitlement,
    getProducts: () => reachStore().then(() => PRODUCTS),
    async purchase() {
      const {mode} = await reachStore();
      if (mode !== 'work') {
        return mode === 'cancel' ? 'cancelled' : 'refused';
      }
      await configure({isPro: true});
      return 'purchased';
    },
  };

  return {...billing, account, configure};
}
