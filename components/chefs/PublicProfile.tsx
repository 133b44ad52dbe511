import Award from 'lucide-react-native/icons/award';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../domain/core/text/format-dates';
import { useUser } from '../../hooks/auth/use-session';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { ModerationMenu } from '../moderation/ModerationMenu';
import { ReportReviewButton } from '../moderation/ReportReviewButton';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { RatingCard } from '../shared/RatingCard';
import { AccountState } from '../shared/states/AccountState';
import { ChefStats, ChefSummary } from './ChefSummary';
import { ExperienceCard } from './ExperienceCard';

/** The screen that clients see. It reads only the public projection, in the chef's own preview too. */
export function PublicProfile({
  chefId,
  title,
  notice,
}: {
  chefId: string;
  title: string;
  notice?: ReactNode;
}) {
  const profileQuery = useLiveDocument('publicChefProfiles', chefId);
  const isClient = useUser().role === 'client';
  const chef = profileQuery.data;
  if (!chef) return <AccountState title={title} documentQuery={profileQuery} />;
  const { recentReviews, completedModules, hasFoodHygieneCertificate } = chef;
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          action={isClient && <ModerationMenu counterpart={{ userId: chefId, name: chef.chefName }} />}
        />
      }
    >
      <ScrollContent>
        {notice}
        <ChefSummary
          name={chef.chefName}
          level={chef.level}
          verification={chef.isVerified ? 'verified' : 'none'}
        />
        <ChefStats chef={chef} />
        <ExperienceCard skills={chef.skills} cuisines={chef.cuisines} />
        {(hasFoodHygieneCertificate || completedModules.length > 0) && (
          <Card label="Training">
            <View className="flex-row flex-wrap gap-1.5">
              {hasFoodHygieneCertificate && (
                <Badge label="Food hygiene certificate on file" tone="info" icon={FileBadge} />
              )}
              {completedModules.map((module) => (
                <Badge key={module.id} label={module.title} tone="success" icon={Award} />
              ))}
            </View>
          </Card>
        )}
        <SectionHeading title={chef.ratingCount > recentReviews.length ? 'Recent reviews' : 'Reviews'} />
        {recentReviews.map((review, index) => (
          <RatingCard key={index} label={formatDate(`${review.month}-01`, 'MMMM yyyy')} rating={review}>
            {review.comment !== '' && (
              <ReportReviewButton target={{ kind: 'public_review', chefId, comment: review.comment }} />
            )}
          </RatingCard>
        ))}
        {recentReviews.length === 0 && (
          <Card>
            <DetailRow
              icon={Star}
              tone="warning"
              title="No reviews yet"
              description="Venues rate performance and punctuality after each shift."
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
