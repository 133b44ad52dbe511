import Users from 'lucide-react-native/icons/users';
import type * as z from 'zod';

import { describeHigherRates, formatChefCount } from '../../../domain/matching/match-count';
import { matchCountSchema, type MatchCount } from '../../../domain/matching/match-count-contracts';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { useMatchingChefCounts } from '../../../hooks/matching/use-matching-chef-counts';
import { Button } from '../../shared/controls/Button';
import { Notice } from '../../shared/states/Notice';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function CountNotice({ counts }: { counts: MatchCount[] }) {
  const countText = formatChefCount(counts[0]?.chefCount ?? 0);
  const higherRatesText = describeHigherRates(counts);
  return (
    <Notice
      tone={countText ? 'success' : 'warning'}
      icon={Users}
      title={
        countText ? capitalizeText(`${countText} chefs match and are free`) : 'Few chefs are likely to match'
      }
      description={higherRatesText ? capitalizeText(higherRatesText) : undefined}
    />
  );
}

function PendingCountNotice({ description }: { description: string }) {
  return <Notice tone="neutral" icon={Users} title="Matching chefs" description={description} />;
}

/** Shows about how many verified chefs match the terms and are free, and how many would at higher rates. */
export function MatchCountNotice(terms: z.input<typeof matchCountSchema>) {
  const isOnline = useIsOnline();
  const { counts, isError, retry } = useMatchingChefCounts(terms);
  if (counts) return <CountNotice counts={counts} />;
  if (!matchCountSchema.shape.rate.safeParse(terms.rate).success) {
    return <PendingCountNotice description="Enter a rate to see how many match." />;
  }
  if (!matchCountSchema.safeParse(terms).success) {
    return <PendingCountNotice description="Check the dates and times to see who’s free." />;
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
