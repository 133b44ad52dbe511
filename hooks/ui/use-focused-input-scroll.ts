import { useRef } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps, View } from 'react-native';

import { INPUT_CLEARANCE } from '../../lib/theme';

/**
 * Keeps the focused input visible in a `ScrollView` that shrinks above the keyboard. `contentRef` goes on
 * its only child. `KeyboardAwareScrollView` assumes a frame that does not move, so it would scroll too far.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const inputRef = useRef<HostInstance | null>(null);
  const viewportHeightRef = useRef(0);

  function scrollToInput() {
    if (!contentRef.current) return;
    inputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + INPUT_CLEARANCE - viewportHeightRef.current;
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  const scrollHandlers = {
    onFocus: ({ target, currentTarget }) => (inputRef.current = target === currentTarget ? null : target),
    onBlur: () => (inputRef.current = null),
    onLayout({ nativeEvent }) {
      viewportHeightRef.current = nativeEvent.layout.height;
      scrollToInput();
    },
    onContentSizeChange: scrollToInput,
  } satisfies ScrollViewProps;
  return { scrollRef, contentRef, scrollHandlers };
}
