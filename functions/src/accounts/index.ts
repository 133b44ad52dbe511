import type { Feature } from '../core/feature';

export const accountsFeature: Feature = {};
