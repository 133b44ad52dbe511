import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';

import type { User } from '../../../domain/accounts/user';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatDate } from '../../../domain/core/text/format-dates';
import { allowEmailLineBreak } from '../../../domain/core/text/format-text';
import { useRecruiters, useRemoveRecruiter } from '../../../hooks/accounts/use-team';
import { useUser } from '../../../hooks/auth/use-session';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Avatar } from '../../shared/Avatar';
import { Button } from '../../shared/controls/Button';
import { IconButton } from '../../shared/controls/IconButton';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { AddRecruiterSheet } from './AddRecruiterSheet';

function RemoveRecruiterDialog({ recruiter, onClose }: { recruiter: User; onClose: () => void }) {
  const removeRecruiterMutation = useRemoveRecruiter();
  const isSelf = recruiter.id === useUser().id;
  return (
    <ConfirmDialog
      title={isSelf ? 'Remove yourself?' : 'Remove this recruiter?'}
      message={`${isSelf ? 'You' : recruiter.email} will be signed out straight away and lose staff access.`}
      confirmLabel="Remove"
      offlineLabel="Can’t remove offline"
      isDestructive
      isLoading={removeRecruiterMutation.isPending}
      errorMessage={removeRecruiterMutation.errorMessage}
      onConfirm={() => removeRecruiterMutation.mutate({ userId: recruiter.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

/** `onRemove` is null for the last recruiter, who cannot be removed. */
function RecruiterCard({ recruiter, onRemove }: { recruiter: User; onRemove: (() => void) | null }) {
  const { id, email, createdAt } = recruiter;
  const addedText = `Added ${formatDate(getLondonDate(createdAt), 'd MMM yyyy')}`;
  const isSelf = id === useUser().id;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isNarrowScreen && <Avatar name={email} />}
        <RowLabel
          title={isNarrowScreen ? allowEmailLineBreak(email) : email}
          description={isSelf ? `You · ${addedText}` : addedText}
        />
        {onRemove && <IconButton icon={UserMinus} label={`Remove ${email}`} onPress={onRemove} />}
      </View>
    </Card>
  );
}

export function TeamScreen() {
  const recruiters = useRecruiters();
  const [isAdding, setIsAdding] = useState(false);
  const [recruiterToRemove, setRecruiterToRemove] = useState<User | null>(null);
  const hasOneRecruiter = recruiters.data?.length === 1;
  return (
    <Screen
      header={<ScreenHeader title="Team" subtitle="Everyone here has full staff access" />}
      footer={
        <Button
          label="Add a recruiter"
          icon={UserPlus}
          offlineLabel="Can’t add offline"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <LiveList
        list={recruiters}
        skeleton="rows"
        emptyState={
          <EmptyState icon={Users} title="No recruiters" description="Add one by their work email." />
        }
        renderItem={(recruiter) => (
          <RecruiterCard
            recruiter={recruiter}
            onRemove={hasOneRecruiter ? null : () => setRecruiterToRemove(recruiter)}
          />
        )}
      />
      {isAdding && <AddRecruiterSheet onClose={() => setIsAdding(false)} />}
      {recruiterToRemove && (
        <RemoveRecruiterDialog recruiter={recruiterToRemove} onClose={() => setRecruiterToRemove(null)} />
      )}
    </Screen>
  );
}
