import { requestCodeContract, verifyCodeContract } from '../../../domain/auth/contracts';
import { bindPublicCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export const authFeature: Feature = {
  callables: [
    bindPublicCallable(requestCodeContract, requestCode),
    bindPublicCallable(verifyCodeContract, verifyCode),
  ],
};
