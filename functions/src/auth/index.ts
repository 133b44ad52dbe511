import type { Feature } from '../core/feature';

export const authFeature: Feature = {};
