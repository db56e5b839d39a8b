import dayjs from 'dayjs';

const TRUSTED_HOURS = 7 * 24;

export interface Entitlement {
  isPro: boolean;
  checkedAt: string | null;
}

/** The store's last answer holds for seven days, whichever way the clock is set. */
export const grantsPro = ({isPro, checkedAt}: Entitlement, wallMs: number) =>
  isPro &&
  Math.abs(dayjs(wallMs).diff(checkedAt, 'hour', true)) <= TRUSTED_HOURS;
