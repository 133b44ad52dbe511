import type { Feature } from '../core/feature';

export const chefsFeature: Feature = {};
