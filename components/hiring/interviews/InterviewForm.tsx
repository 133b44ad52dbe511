import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { getLondonDate, getLondonTime } from '../../../domain/core/london-time';
import { isApplicationPending, type Application, type Interview } from '../../../domain/hiring/application';
import { logInterviewSchema } from '../../../domain/hiring/interview-contracts';
import { getEarliestInterviewDate } from '../../../domain/hiring/interview-queue';
import { useNow } from '../../../hooks/core/use-now';
import { useLogInterview } from '../../../hooks/hiring/use-interview-queue';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { CallChefButton } from '../../shared/controls/CallChefButton';
import { SwitchRow } from '../../shared/controls/SwitchRow';
import { DateTimeField } from '../../shared/forms/DateTimeField';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { FormTextField } from '../../shared/forms/FormTextField';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { ErrorNotice, Notice } from '../../shared/states/Notice';
import { ApplicantSummary } from './ApplicantSummary';

interface InterviewFormProps {
  application: Application;
  interview: Interview | undefined;
}

export function InterviewForm({ application, interview }: InterviewFormProps) {
  const now = useNow();
  const today = getLondonDate(now);
  const interviewedAt = interview?.interviewedAt ?? now;
  const { control, handleSubmit, formState } = useSchemaForm(logInterviewSchema, {
    applicationId: application.id,
    note: interview?.interviewNote ?? '',
    date: getLondonDate(interviewedAt),
    time: getLondonTime(interviewedAt),
    isShortlisted: application.status === 'shortlisted',
  });
  const date = useController({ control, name: 'date' }).field;
  const time = useController({ control, name: 'time' }).field;
  const isShortlisted = useController({ control, name: 'isShortlisted' }).field;
  const note = useWatch({ control, name: 'note' });
  const logInterviewMutation = useLogInterview();
  const isPending = isApplicationPending(application);

  useEffect(() => {
    if (logInterviewMutation.isSuccess) navigateBack();
  }, [logInterviewMutation.isSuccess]);

  return (
    <Screen
      header={<ScreenHeader title="Interview" subtitle={application.chefName} />}
      footer={
        isPending && (
          <>
            <ErrorNotice message={logInterviewMutation.errorMessage} />
            <Button
              label="Save interview"
              offlineLabel="Can’t save offline"
              isLoading={logInterviewMutation.isPending}
              onPress={handleSubmit((values) => logInterviewMutation.mutate(values))}
            />
          </>
        )
      }
    >
      <ScrollContent>
        {!isPending && (
          <Notice
            tone="info"
            icon={Info}
            title={
              application.status === 'hired' ? 'This chef has been hired' : 'This application has closed'
            }
            description="There’s nothing more to log."
          />
        )}
        <Card>
          <ApplicantSummary application={application} today={today} />
          {application.chefSkills.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              Skills: {application.chefSkills.join(', ')}
            </AppText>
          )}
          <CallChefButton chefId={application.chefId} />
        </Card>
        {isPending && (
          <>
            <Card>
              <FormTextField
                control={control}
                name="note"
                label="Interview note"
                placeholder="Experience, availability and how they came across"
                hint="The client reads this. The chef can’t."
                multiline
              />
              <SwitchRow
                label="Shortlist"
                hint="Recommend to the client."
                value={isShortlisted.value}
                onChange={isShortlisted.onChange}
              />
            </Card>
            <Card label="When did you speak?">
              <DateTimeField
                label="Date"
                isLabelHidden
                mode="date"
                minimumDate={getEarliestInterviewDate(application)}
                maximumDate={today}
                value={date.value}
                onChange={date.onChange}
              />
              <DateTimeField
                label="Time"
                isLabelHidden
                mode="time"
                value={time.value}
                onChange={time.onChange}
              />
            </Card>
          </>
        )}
        {!isPending && formState.dirtyFields.note && (
          <Card label="Your note, not saved">
            <AppText selectable>{note}</AppText>
          </Card>
        )}
        {!isPending && interview && (
          <Card label="Interview note">
            <AppText>{interview.interviewNote}</AppText>
          </Card>
        )}
      </ScrollContent>
      <DiscardGuard hasChanges={isPending && formState.isDirty && !logInterviewMutation.isSuccess} />
    </Screen>
  );
}
