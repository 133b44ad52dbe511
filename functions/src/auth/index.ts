import {
  clearSignInLockContract,
  getSignInLockContract,
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { bindCallable, bindPublicCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { requestCode } from './request-code';
import { clearSignInLock, getSignInLock } from './sign-in-lock';
import { verifyCode } from './verify-code';

export const authFeature: Feature = {
  callables: [
    bindPublicCallable(requestCodeContract, requestCode),
    bindPublicCallable(verifyCodeContract, verifyCode),
    bindCallable(getSignInLockContract, getSignInLock),
    bindCallable(clearSignInLockContract, clearSignInLock),
  ],
};
