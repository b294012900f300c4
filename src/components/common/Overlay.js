import React from 'react';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../theme/useTheme';

const ANIMATION_DURATION_MS = 200;
// react-native-modal replaces a duration of 0 with its default.
const REDUCED_ANIMATION_DURATION_MS = 1;

/** The backdrop of dialogs and sheets. A tap on it, or Android's back button, calls `onDismiss`. */
export function Overlay({onDismiss, ...modalProps}) {
  const {colors} = useTheme();
  const durationMs = useReducedMotion()
    ? REDUCED_ANIMATION_DURATION_MS
    : ANIMATION_DURATION_MS;
  return (
    <Modal
      backdropColor={colors.backdrop}
      backdropOpacity={0.65}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      statusBarTranslucent
      navigationBarTranslucent
      {...modalProps}
    />
  );
}
