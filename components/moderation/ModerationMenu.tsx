import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ComponentProps } from 'react';

import { useHasBlocked } from '../../hooks/moderation/use-blocks';
import { IconButton } from '../shared/controls/IconButton';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { Sheet } from '../shared/overlays/Sheet';
import { BlockDialog, UnblockDialog, type Counterpart } from './BlockDialogs';
import { ReportSheet } from './ReportSheet';

interface ModerationMenuProps {
  counterpart: Counterpart;
  /** Adds "Report this job" for that booking. */
  jobId?: string;
  /** The screen's own actions, listed first. Each closes the menu. */
  extraRows?: ComponentProps<typeof MenuRow>[];
}

function ModerationSheet({
  counterpart,
  jobId,
  extraRows = [],
  onClose,
}: ModerationMenuProps & { onClose: () => void }) {
  const { userId, name } = counterpart;
  const hasBlocked = useHasBlocked(userId);
  const overlays = {
    reportJob: jobId !== undefined && (
      <ReportSheet title="Report this job" target={{ kind: 'job', bookingId: jobId }} onClose={onClose} />
    ),
    reportPerson: (
      <ReportSheet title={`Report ${name}`} target={{ kind: 'person', userId }} onClose={onClose} />
    ),
    block: <BlockDialog counterpart={counterpart} onClose={onClose} />,
    unblock: <UnblockDialog counterpart={counterpart} onClose={onClose} />,
  };
  const [action, setAction] = useState<keyof typeof overlays | null>(null);
  return (
    <Sheet title={name} onClose={onClose} overlay={action && overlays[action]}>
      <MenuGroup>
        {extraRows.map((row) => (
          <MenuRow
            key={row.title}
            {...row}
            onPress={() => {
              onClose();
              row.onPress();
            }}
          />
        ))}
        {jobId !== undefined && (
          <MenuRow
            icon={Flag}
            tone="warning"
            title="Report this job"
            description="It’s misleading, unsafe or offensive"
            onPress={() => setAction('reportJob')}
          />
        )}
        <MenuRow
          icon={UserX}
          tone="warning"
          title={`Report ${name}`}
          description="Tell our team about their behaviour"
          onPress={() => setAction('reportPerson')}
        />
        <MenuRow
          icon={Ban}
          tone="danger"
          title={`${hasBlocked ? 'Unblock' : 'Block'} ${name}`}
          description={hasBlocked ? 'Allow jobs and messages again' : 'Stop jobs and messages'}
          onPress={() => setAction(hasBlocked ? 'unblock' : 'block')}
        />
      </MenuGroup>
    </Sheet>
  );
}

/** A header's "…" button, and its sheet with Report and Block. It is for a signed-in chef or client. */
export function ModerationMenu(props: ModerationMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setIsOpen(true)} />
      {isOpen && <ModerationSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
