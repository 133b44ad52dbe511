import {
  inviteChefContract,
  listEarlierChefsContract,
  listFreeChefsContract,
} from '../../../../domain/hiring/invitation-contracts';
import { bindCallable } from '../../core/callable';
import type { Feature } from '../../core/feature';
import { inviteChef } from './invite-chef';
import { listEarlierChefs } from './list-earlier-chefs';
import { listFreeChefs } from './list-free-chefs';

export const invitationsFeature: Feature = {
  callables: [
    bindCallable(inviteChefContract, inviteChef),
    bindCallable(listEarlierChefsContract, listEarlierChefs),
    bindCallable(listFreeChefsContract, listFreeChefs),
  ],
};
