import * as z from 'zod';

import type { ChefProfile } from '../chefs/chef-profile';
import type { CallableContract } from '../core/contract';
import { idField } from '../core/fields';

const inviteChefSchema = z.object({ bookingId: idField, chefId: idField });
const listEarlierChefsSchema = z.object({ bookingId: idField, earlierBookingId: idField });
const listFreeChefsSchema = z.object({ bookingId: idField });

export type InviteChefRequest = z.output<typeof inviteChefSchema>;
export type ListEarlierChefsRequest = z.output<typeof listEarlierChefsSchema>;
export type ListFreeChefsRequest = z.output<typeof listFreeChefsSchema>;

export interface EarlierChef extends Pick<ChefProfile, 'id' | 'level'> {
  /** From `formatShortName`. */
  chefName: string;
  /** Shifts worked for the booking's client. */
  clientShiftCount: number;
}

export interface FreeChef extends Pick<
  ChefProfile,
  'id' | 'fullName' | 'level' | 'ratingAvg' | 'ratingCount' | 'shiftsCompleted'
> {
  distanceKm: number;
  /** Shifts worked for the booking's client. */
  clientShiftCount: number;
  noShowCount: number;
}

export const MAX_FREE_CHEF_COUNT = 20;

/** A client can invite only a chef who has worked for them. A repeat sends no second notification. */
export const inviteChefContract: CallableContract<typeof inviteChefSchema, void> = {
  name: 'inviteChef',
  access: ['client', 'recruiter'],
  maxCallsPerHour: 200,
  schema: inviteChefSchema,
};

/** Lists the chefs of `earlierBookingId` whom the client can invite to `bookingId`. */
export const listEarlierChefsContract: CallableContract<typeof listEarlierChefsSchema, EarlierChef[]> = {
  name: 'listEarlierChefs',
  access: ['client'],
  schema: listEarlierChefsSchema,
};

/** Lists chefs who match, are free and have not applied: those who worked for the client, then the nearest. */
export const listFreeChefsContract: CallableContract<typeof listFreeChefsSchema, FreeChef[]> = {
  name: 'listFreeChefs',
  access: ['recruiter'],
  schema: listFreeChefsSchema,
};
