/** `clients/{uid}`. A client's id is its owner's uid, so `clientId` fields compare with the caller's uid. */
export interface Client {
  id: string;
  ownerUserId: string;
  businessName: string;
  contactName: string;
  billingEmail: string;
  billingAddress: string;
  billingTown: string;
  billingPostcode: string;
}
