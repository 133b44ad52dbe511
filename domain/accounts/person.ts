import type { ChefProfile } from '../chefs/chef-profile';
import type { Client } from './client';
import { buildSearchKeys } from './search-keys';
import { isUserSuspended, type Role, type User } from './user';

/** `people/{uid}`: the staff's search entry for a chef or client who has completed setup. */
export interface Person {
  id: string;
  role: Role;
  /** The chef's full name, or the business's name. */
  name: string;
  /** Null for a chef. */
  contactName: string | null;
  email: string;
  isSuspended: boolean;
  searchKeys: string[];
}

export type PersonNames = Pick<ChefProfile, 'fullName'> | Pick<Client, 'businessName' | 'contactName'>;

export function buildPerson(user: User, names: PersonNames): Person {
  const { id, role, email, phone } = user;
  const name = 'fullName' in names ? names.fullName : names.businessName;
  const contactName = 'contactName' in names ? names.contactName : null;
  return {
    id,
    role,
    name,
    contactName,
    email,
    isSuspended: isUserSuspended(user),
    searchKeys: buildSearchKeys({ names: [name, contactName ?? ''], email, phone }),
  };
}
