import { useLocalSearchParams } from 'expo-router';

import { useInitialData } from '../../../hooks/core/use-initial-data';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useApplicationInterviews } from '../../../hooks/hiring/use-interview-queue';
import { DocumentState } from '../../shared/states/DocumentState';
import { InterviewForm } from './InterviewForm';

export function InterviewScreen() {
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  const application = useLiveDocument('applications', applicationId);
  const initialApplication = useInitialData(application);
  const interviews = useInitialData(useApplicationInterviews(applicationId));
  if (application.data === null) return <DocumentState title="Interview" documentQuery={application} />;
  if (!application.data || !initialApplication.data) {
    return <DocumentState title="Interview" documentQuery={initialApplication} />;
  }
  if (!interviews.data) return <DocumentState title="Interview" documentQuery={interviews} />;
  return <InterviewForm application={application.data} interview={interviews.data[0]} />;
}
