import React from 'react';
import {View} from 'react-native';
import {radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** `options` is a list of `{value, label}`. */
export function SegmentedControl({label, options, selectedValue, onSelect}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'action' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minWidth: '50%',
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  selectedSegment: {
    borderWidth: 1,
    borderColor: colors.action,
    backgroundColor: colors.card,
  },
}));
