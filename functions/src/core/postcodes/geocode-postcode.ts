import type { PostcodePosition } from '../../../../domain/core/postcode-contracts';
import type { ServerContext } from '../context';
import { RefusalError } from '../refusal';

export async function geocodePostcode(
  { postcode }: { postcode: string },
  { gateways }: ServerContext,
): Promise<PostcodePosition> {
  const position = await gateways.postcodes.findPosition(postcode);
  if (!position)
    throw new RefusalError('postcode_not_found', `The postcode table has no position for ${postcode}`);
  return position;
}
