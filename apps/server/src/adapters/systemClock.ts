import type { Clock } from '../services/Clock';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
