import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { View } from 'react-native';

import { isUserSuspended } from '../../domain/accounts/user';
import { REPORT_REASON_LABELS, type Report } from '../../domain/moderation/report';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useToday } from '../../hooks/core/use-now';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/controls/Button';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { Card } from '../shared/layout/Card';
import { Screen } from '../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DeletedAccountScreen } from '../shared/states/DeletedAccountScreen';
import { DocumentState } from '../shared/states/DocumentState';
import { Notice } from '../shared/states/Notice';
import { STATUS_BADGES } from './report-display';
import { ReportActions } from './ReportActions';
import { formatReportTime } from './ReportCard';
import { ReportExcerptCard } from './ReportExcerptCard';

function ReportDetail({ report }: { report: Report }) {
  const { target, reason, details, status, authorId, authorName, reporterId, reporterName } = report;
  const today = useToday();
  const author = useLiveDocument('users', authorId).data;
  const isAuthorSuspended = author ? isUserSuspended(author) : false;
  const isOpen = status === 'open';
  return (
    <Screen
      header={
        <ScreenHeader
          title={`Reported ${target.kind}`}
          subtitle={formatReportTime(report.createdAt, today)}
        />
      }
      footer={
        isOpen ? (
          <ReportActions report={report} isAuthorSuspended={isAuthorSuspended} />
        ) : (
          <Button label="Done" variant="secondary" onPress={navigateBack} />
        )
      }
    >
      <ScrollContent>
        {isOpen && isAuthorSuspended && (
          <Notice
            tone="info"
            icon={Ban}
            title={`${authorName} is suspended`}
            description="Close the report to tell the reporter."
          />
        )}
        <Card>
          <View className="flex-row">
            <Badge {...STATUS_BADGES[status]} icon={Flag} />
          </View>
          <AppText variant="title" role="heading">
            {REPORT_REASON_LABELS[reason]}
          </AppText>
          {details !== '' && <AppText color="textSecondary">“{details}”</AppText>}
        </Card>
        <ReportExcerptCard report={report} />
        <MenuGroup>
          <MenuRow
            icon={UserX}
            tone="danger"
            title={authorName}
            description={target.kind === 'person' ? 'Was reported' : `Wrote the ${target.kind}`}
            onPress={() => router.navigate(`/staff/person/${authorId}`)}
          />
          <MenuRow
            icon={User}
            tone="info"
            title={reporterName}
            description="Made the report"
            onPress={() => router.navigate(`/staff/person/${reporterId}`)}
          />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}

export function ReportScreen() {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const report = useLiveDocument('reports', reportId);
  if (report.data === null) {
    return (
      <DeletedAccountScreen
        title="Report"
        description="The report was deleted with an account that it named."
      />
    );
  }
  return report.data ? (
    <ReportDetail report={report.data} />
  ) : (
    <DocumentState title="Report" documentQuery={report} />
  );
}
