import { type ReactNode, type Ref, type RefObject, useImperativeHandle, useRef } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

/** The space kept below the focused input for its error message, in points. */
const INPUT_MARGIN = 32;

interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** The height, in points, of anything that floats over the bottom of the viewport. */
  bottomClearance?: number;
}

/** A scroll view that keeps its focused input visible while the keyboard shrinks the viewport. */
export function FormScrollView({
  ref,
  bottomClearance = 0,
  onScroll,
  onLayout,
  onContentSizeChange,
  ...rest
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: Infinity });
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The callback is not called for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const spareHeight = Math.max(viewport.current.height - height, 0);
        const margin = Math.min(INPUT_MARGIN + bottomClearance, spareHeight);
        const minOffset = top + height + margin - viewport.current.height;
        if (viewport.current.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      // With "on-drag", React Native for Web blurs the input at every scroll, not only at a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        scrollToFocusedInput();
        onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        scrollToFocusedInput();
        onContentSizeChange?.(width, height);
      }}
      {...rest}
    />
  );
}
