import {
  blockUserContract,
  resolveReportContract,
  submitReportContract,
  unblockUserContract,
} from '../../../domain/moderation/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { blockUser, unblockUser } from './blocks';
import { resolveReport } from './resolve-report';
import { submitReport } from './submit-report';

export const moderationFeature: Feature = {
  callables: [
    bindCallable(blockUserContract, blockUser),
    bindCallable(unblockUserContract, unblockUser),
    bindCallable(submitReportContract, submitReport),
    bindCallable(resolveReportContract, resolveReport),
  ],
};
