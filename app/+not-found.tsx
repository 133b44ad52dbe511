import { Screen } from '../components/shared/layout/Screen';
import { ScreenHeader } from '../components/shared/layout/ScreenHeader';
import { ScrollContent } from '../components/shared/layout/ScrollContent';
import { NotFoundState } from '../components/shared/states/DocumentState';

export default function NotFoundRoute() {
  return (
    <Screen header={<ScreenHeader title="Hotpass" />}>
      <ScrollContent>
        <NotFoundState />
      </ScrollContent>
    </Screen>
  );
}
