import type { Feature } from '../core/feature';

export const bookingsFeature: Feature = {};
