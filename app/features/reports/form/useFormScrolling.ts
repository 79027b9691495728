import {useEffect, useEffectEvent, useRef} from 'react';
import {useFormState} from 'react-hook-form';
import {Keyboard, type LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';

import type {ReportFormState} from './useReportForm';

/** After a failed submit, scrolls to an invalid category or location. An invalid text field takes the focus by itself. */
export function useFormScrolling({control}: ReportFormState['form']) {
  const {errors, submitCount} = useFormState({control});
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const locationOffsetRef = useRef(0);
  const animated = !useReducedMotion();

  function scrollToLocation() {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({y: locationOffsetRef.current, animated});
  }

  const scrollToError = useEffectEvent(() => {
    if (errors.category) scrollRef.current?.scrollTo({y: 0, animated});
    else if (errors.lat && !errors.description) scrollToLocation();
  });
  useEffect(() => {
    if (submitCount > 0) scrollToError();
  }, [submitCount]);

  return {
    scrollRef,
    scrollToLocation,
    /** The `onLayout` handler of the view that ends where the location field begins. */
    updateLocationOffset: ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      locationOffsetRef.current = layout.y + layout.height;
    },
  };
}
