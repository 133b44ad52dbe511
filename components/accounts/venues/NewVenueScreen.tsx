import { useState } from 'react';

import { buildEmptyVenueValues } from '../../../hooks/accounts/use-venue-form';
import { VenueEditor } from './VenueEditor';

export function NewVenueScreen() {
  const [defaultValues] = useState(buildEmptyVenueValues);
  return <VenueEditor title="Add a venue" subtitle="Where chefs will work" defaultValues={defaultValues} />;
}
