import { View } from 'react-native';

import { getLondonDate } from '../../domain/core/london-time';
import { formatRelativeDate } from '../../domain/core/text/format-dates';
import type { Application } from '../../domain/hiring/application';
import { useToday } from '../../hooks/core/use-now';
import { useApplicantInterview } from '../../hooks/hiring/use-applicants';
import { AppText } from '../shared/AppText';

/** The recruiter's note, for the client. It renders nothing without an interview. */
export function InterviewNote({ application }: { application: Application }) {
  const today = useToday();
  const interview = useApplicantInterview(application);
  if (!interview) return null;
  return (
    <View className="gap-1 rounded-input bg-surfaceSunken p-3">
      <AppText variant="label" color="textMuted">
        Interviewed {formatRelativeDate(getLondonDate(interview.interviewedAt), today)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {interview.interviewNote}
      </AppText>
    </View>
  );
}
