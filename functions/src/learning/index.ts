import type { Feature } from '../core/feature';

export const learningFeature: Feature = {};
