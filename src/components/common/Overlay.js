import React, {useEffect, useId, useRef, useSyncExternalStore} from 'react';
import {Dimensions, Platform, useWindowDimensions} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {createStore} from '../../services/createStore';
import {useTheme} from '../../theme/useTheme';

const ANIMATION_DURATION_MS = 200;
// react-native-modal replaces a duration of 0 with its default.
const REDUCED_ANIMATION_DURATION_MS = 1;

// iOS presents one modal at a time, and React Native does not retry a second one.
const presentationLock = createStore({ownerId: null});
const getOwnerId = () => presentationLock.getState().ownerId;

function acquireLock(overlayId) {
  presentationLock.setState({ownerId: getOwnerId() ?? overlayId});
}

function releaseLock(overlayId) {
  if (getOwnerId() === overlayId) {
    presentationLock.setState({ownerId: null});
  }
}

/** The props that keep a modal hidden until every other overlay has closed. */
function useExclusivePresentation(isVisible) {
  const overlayId = useId();
  const ownerId = useSyncExternalStore(presentationLock.subscribe, getOwnerId);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isVisible) {
      acquireLock(overlayId);
    } else if (!isPresentedRef.current) {
      releaseLock(overlayId);
    }
  }, [isVisible, overlayId, ownerId]);
  useEffect(() => () => releaseLock(overlayId), [overlayId]);

  return {
    isVisible: isVisible && ownerId === overlayId,
    onModalWillShow() {
      isPresentedRef.current = true;
    },
    onModalHide() {
      isPresentedRef.current = false;
      releaseLock(overlayId);
    },
  };
}

/** Android's window size can exclude the system bars, which the modal covers. */
function useBackdropSize() {
  const windowSize = useWindowDimensions();
  return Platform.OS === 'android' ? Dimensions.get('screen') : windowSize;
}

/** The backdrop of dialogs and sheets. A tap on it, or Android's back button, calls `onDismiss`. */
export function Overlay({isVisible, onDismiss, ...modalProps}) {
  const {colors} = useTheme();
  const presentationProps = useExclusivePresentation(isVisible);
  const backdropSize = useBackdropSize();
  const durationMs = useReducedMotion()
    ? REDUCED_ANIMATION_DURATION_MS
    : ANIMATION_DURATION_MS;
  return (
    <Modal
      backdropColor={colors.backdrop}
      backdropOpacity={0.65}
      deviceWidth={backdropSize.width}
      deviceHeight={backdropSize.height}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      statusBarTranslucent
      navigationBarTranslucent
      {...presentationProps}
      {...modalProps}
    />
  );
}
