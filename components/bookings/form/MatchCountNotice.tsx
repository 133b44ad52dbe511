import Users from 'lucide-react-native/icons/users';
import type * as z from 'zod';

import { rateField } from '../../../domain/core/fields';
import { describeHigherRates, formatChefCount } from '../../../domain/matching/match-count';
import type { matchCountSchema } from '../../../domain/matching/match-count-contracts';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { useMatchingChefCounts } from '../../../hooks/matching/use-matching-chef-counts';
import { Button } from '../../shared/controls/Button';
import { Notice } from '../../shared/states/Notice';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function PendingCountNotice({ description }: { description: string }) {
  return <Notice tone="neutral" icon={Users} title="Matching chefs" description={description} />;
}

/** Shows how many verified chefs match the terms, and how many would at higher rates. */
export function MatchCountNotice(terms: z.input<typeof matchCountSchema>) {
  const isOnline = useIsOnline();
  const { counts = [], isError, retry } = useMatchingChefCounts(terms);
  const [count] = counts;
  if (count) {
    return (
      <Notice
        tone={count.chefCount === 0 ? 'warning' : 'success'}
        icon={Users}
        title={capitalizeText(`${formatChefCount(count.chefCount)} verified chefs match`)}
        description={describeHigherRates(counts)}
      />
    );
  }
  if (!rateField.safeParse(terms.rate).success) {
    return <PendingCountNotice description="Enter a rate to see how many match." />;
  }
  if (!isOnline) return <PendingCountNotice description="Reconnect to see how many match." />;
  if (!isError) return <PendingCountNotice description="Counting…" />;
  return (
    <Notice
      tone="neutral"
      icon={Users}
      title="We couldn’t count matching chefs"
      description="You can still carry on."
    >
      <Button label="Retry" variant="secondary" isCompact onPress={retry} />
    </Notice>
  );
}
