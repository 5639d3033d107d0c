import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, type StyleProp, TextInput, View, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  scrollToEndKey?: number;
  children: ReactNode;
}

/** The body of a sheet. The keyboard shrinks it, so it then scrolls the focused field into view. */
export function SheetScrollView({
  contentStyle,
  scrollToEndKey,
  children,
}: SheetScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    if (scrollToEndKey !== undefined) scrollViewRef.current?.scrollToEnd();
  }, [scrollToEndKey]);

  useEffect(() => {
    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const overflowHeight = top + height + SPACING.md - viewportHeightRef.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(Math.min(overflowHeight, top), 0) });
    }

    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // For an input outside this sheet, measureLayout does not call scrollToInput.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
