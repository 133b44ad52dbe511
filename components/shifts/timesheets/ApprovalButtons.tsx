import { View } from 'react-native';

import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { Button } from '../../shared/controls/Button';

interface ApprovalButtonsProps {
  /** Completes each button's accessibility label, where a list has several. */
  subject?: string;
  isApproving: boolean;
  isDisabled?: boolean;
  onApprove: () => void;
  onDispute: () => void;
}

export function ApprovalButtons({
  subject,
  isApproving,
  isDisabled = false,
  onApprove,
  onDispute,
}: ApprovalButtonsProps) {
  const isOnline = useIsOnline();
  const sharedProps = { isCompact: subject !== undefined, className: 'flex-1' };
  return (
    <View className="flex-row gap-2">
      {isOnline && (
        <Button
          {...sharedProps}
          label="Dispute"
          accessibilityLabel={subject && `Dispute ${subject}`}
          variant="secondary"
          isDisabled={isApproving || isDisabled}
          onPress={onDispute}
        />
      )}
      <Button
        {...sharedProps}
        label="Approve"
        variant={subject === undefined ? 'primary' : 'secondary'}
        offlineLabel="Reconnect to review"
        accessibilityLabel={subject && `Approve ${subject}`}
        isLoading={isApproving}
        isDisabled={isDisabled}
        onPress={onApprove}
      />
    </View>
  );
}
