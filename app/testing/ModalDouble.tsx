import {createElement, useEffect, useEffectEvent} from 'react';
import {type ModalProps, Platform} from 'react-native';

/** Unlike the mock of React Native's Jest preset, it reports its dismissal, as the native modal does on iOS. */
export function ModalDouble({visible = true, ...props}: ModalProps) {
  const reportDismissal = useEffectEvent(() => props.onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') reportDismissal();
  }, [visible]);

  return visible ? createElement('Modal', {visible, ...props}) : null;
}
