import { addHours } from 'date-fns/addHours';

import type { Clock } from '@/services/AppServices';

export interface FakeClock extends Clock {
  getOffsetHours(): number;
  setOffsetHours(offsetHours: number): void;
}

/** The system clock, shifted by an offset. */
export function createFakeClock(): FakeClock {
  let currentOffsetHours = 0;
  return {
    getNow: () => addHours(new Date(), currentOffsetHours),
    getOffsetHours: () => currentOffsetHours,
    setOffsetHours(offsetHours) {
      currentOffsetHours = offsetHours;
    },
  };
}
