import React from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {CARD_GAP, contentColumn, GUTTER} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {Button} from './Button';

/** Buttons fixed to the bottom of a screen or sheet. `actions` holds the props of each. */
export function ActionBar({actions}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.bar, {paddingBottom: bottomInset}]}>
      <View style={styles.buttons}>
        {actions.map(action => (
          <Button key={action.label} {...action} style={styles.button} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  buttons: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  button: {flexGrow: 1, maxWidth: '100%'},
}));
