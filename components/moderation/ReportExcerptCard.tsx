import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Report } from '../../domain/moderation/report';
import { useToday } from '../../hooks/core/use-now';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/layout/Card';
import { formatReportTime } from './ReportCard';

/** The reported content as it was when it was reported. */
export function ReportExcerptCard({ report: { target, excerpt } }: { report: Report }) {
  const today = useToday();
  if (excerpt.length === 0) return null;
  const isMessage = target.kind === 'message';
  return (
    <Card label={isMessage && excerpt.length > 1 ? 'The message and those before it' : `The ${target.kind}`}>
      {excerpt.map(({ label, text, sentAt }, index) => {
        const isReportedMessage = isMessage && index === excerpt.length - 1;
        return (
          <View
            key={index}
            className={clsx(
              'gap-0.5',
              isReportedMessage && 'rounded-input border border-dangerBorder bg-dangerTint p-3',
            )}
          >
            <AppText variant="captionStrong" color={isReportedMessage ? 'dangerText' : 'textMuted'}>
              {sentAt === null ? label : `${label} · ${formatReportTime(sentAt, today)}`}
            </AppText>
            <AppText selectable accessibilityHint={isReportedMessage ? 'The reported message' : undefined}>
              {text}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}
