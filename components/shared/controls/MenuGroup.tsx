import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Icon } from '../Icon';
import { Card } from '../layout/Card';
import { DetailRow, type DetailRowProps } from '../layout/DetailRow';
import { Divider } from '../layout/Divider';
import { SpringPressable } from './SpringPressable';

/** On a narrow screen, `trailing` is rendered under the label. */
export function MenuRow({ onPress, trailing, ...rowProps }: DetailRowProps & { onPress: () => void }) {
  const isStacked = useIsNarrowScreen() && Boolean(trailing);
  return (
    <SpringPressable onPress={onPress} pressedScale={0.98} className="px-4 py-3">
      <DetailRow
        {...rowProps}
        trailing={
          <>
            {!isStacked && trailing}
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </>
        }
      />
      {isStacked && <View className="flex-row pl-[52px] pt-1.5">{trailing}</View>}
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
