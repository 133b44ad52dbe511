import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';

import { Icon } from '../Icon';
import { Card } from '../layout/Card';
import { DetailRow, type DetailRowProps } from '../layout/DetailRow';
import { Divider } from '../layout/Divider';
import { SpringPressable } from './SpringPressable';

export function MenuRow({ onPress, trailing, ...rowProps }: DetailRowProps & { onPress: () => void }) {
  return (
    <SpringPressable onPress={onPress} pressedScale={0.98} className="px-4 py-3">
      <DetailRow
        {...rowProps}
        trailing={
          <>
            {trailing}
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </>
        }
      />
    </SpringPressable>
  );
}

/** A card of `MenuRow`s with a divider between each two. */
export function MenuGroup({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
