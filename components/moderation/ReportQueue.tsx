import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useOpenReports } from '../../hooks/moderation/use-reports';
import { Button } from '../shared/controls/Button';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { ReportCard } from './ReportCard';

export function ReportQueue({ onShowMessages }: { onShowMessages: () => void }) {
  return (
    <LiveList
      list={useOpenReports()}
      skeleton="cards"
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="No open reports"
          description="When someone reports a message, job, review or person, it appears here."
        >
          <Button label="Go to messages" variant="secondary" onPress={onShowMessages} />
        </EmptyState>
      }
      renderItem={(report) => <ReportCard report={report} />}
    />
  );
}
