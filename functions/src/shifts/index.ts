import type { Feature } from '../core/feature';

export const shiftsFeature: Feature = {};
