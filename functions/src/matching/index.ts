import type { Feature } from '../core/feature';

export const matchingFeature: Feature = {};
