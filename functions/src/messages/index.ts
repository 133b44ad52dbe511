import type { Feature } from '../core/feature';

export const messagesFeature: Feature = {};
