import type { Feature } from '../core/feature';

export const payFeature: Feature = {};
