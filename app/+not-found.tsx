import { NotFoundState } from '../components/shared/DocumentState';
import { Screen } from '../components/shared/Screen';
import { ScreenHeader } from '../components/shared/ScreenHeader';
import { ScrollContent } from '../components/shared/ScrollContent';

export default function NotFoundRoute() {
  return (
    <Screen header={<ScreenHeader title="Hotpass" />}>
      <ScrollContent>
        <NotFoundState />
      </ScrollContent>
    </Screen>
  );
}
