import {useIsFocused} from '@react-navigation/native';
import React from 'react';
import {StatusBar} from 'react-native';

/** Sets the status bar style only while its screen is the visible one. */
export function FocusedStatusBar({barStyle = 'light-content'}) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
