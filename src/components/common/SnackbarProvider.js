import React, {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SnackbarContext} from '../../context/SnackbarContext';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {
  contentColumn,
  floatingShadow,
  GUTTER,
  radii,
} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;

function Snackbar({message, action, onDismiss}) {
  const styles = useStyles();
  const {clearance} = useTabBarLayout();
  const insets = useSafeAreaInsets();
  const position = useIsKeyboardVisible()
    ? {top: insets.top + GUTTER}
    : {bottom: clearance + 4};

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View pointerEvents="box-none" style={[styles.container, position]}>
      <View role="alert" style={styles.snackbar}>
        <AppText color="onDark" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="bodyStrong" color="goldFill">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function SnackbarProvider({children}) {
  const [snackbar, setSnackbar] = useState(null);

  const showSnackbar = useCallback((message, action) => {
    setSnackbar({message, action});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setSnackbar(null),
      snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />
      )}
    </SnackbarContext>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {position: 'absolute', left: GUTTER, right: GUTTER},
  snackbar: {
    ...contentColumn,
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.translucentLight,
    backgroundColor: colors.snackbar,
  },
  message: {flex: 1, paddingVertical: 14},
  action: {justifyContent: 'center'},
}));
