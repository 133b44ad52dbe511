import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import { getLondonDate, getLondonTime } from '../../domain/core/london-time';
import { formatRelativeDate } from '../../domain/core/text/format-dates';
import { REPORT_REASON_LABELS, type Report } from '../../domain/moderation/report';
import { useToday } from '../../hooks/core/use-now';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Icon } from '../shared/Icon';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';
import { STATUS_BADGES, TARGET_DISPLAYS } from './report-display';

export function formatReportTime(instant: number, today: string): string {
  return `${formatRelativeDate(getLondonDate(instant), today)}, ${getLondonTime(instant)}`;
}

export function ReportCard({ report }: { report: Report }) {
  const { id, target, reason, details, excerpt, authorName, status, createdAt } = report;
  const { label, icon } = TARGET_DISPLAYS[target.kind];
  const today = useToday();
  const quote = excerpt.at(-1)?.text ?? details;
  return (
    <Card onPress={() => router.navigate(`/staff/report/${id}`)}>
      <DetailRow
        icon={icon}
        tone={status === 'open' ? 'warning' : 'neutral'}
        title={authorName}
        description={`${label} · ${formatReportTime(createdAt, today)}`}
        trailing={<Icon icon={ChevronRight} size={18} color="textMuted" />}
      />
      {quote !== '' && (
        <AppText color="textSecondary" numberOfLines={2}>
          “{quote}”
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          label={REPORT_REASON_LABELS[reason]}
          icon={Flag}
          tone={status === 'open' ? 'danger' : 'neutral'}
        />
        {status !== 'open' && <Badge {...STATUS_BADGES[status]} />}
      </View>
    </Card>
  );
}
