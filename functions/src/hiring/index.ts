import type { Feature } from '../core/feature';

export const hiringFeature: Feature = {};
