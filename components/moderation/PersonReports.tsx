import { usePersonReports } from '../../hooks/moderation/use-reports';
import { Button } from '../shared/controls/Button';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { ReportCard } from './ReportCard';

/** The reports of a person and of their content, for staff. It renders nothing when there are none. */
export function PersonReports({ userId }: { userId: string }) {
  const { data: reports = [], hasMore, loadMore } = usePersonReports(userId);
  if (reports.length === 0) return null;
  return (
    <>
      <SectionHeading title="Reports" />
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      {hasMore && (
        <Button
          label="Show earlier reports"
          variant="secondary"
          offlineLabel="Go online to see more"
          onPress={loadMore}
        />
      )}
    </>
  );
}
