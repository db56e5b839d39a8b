import type {RaceClock} from 'domain/clock';
import type {Services} from 'services';

import {requiredContext} from './required';

export const [ServicesProvider, useServices] =
  requiredContext<Services>('Services');

export const [ClockProvider, useClock] = requiredContext<RaceClock>('Clock');
