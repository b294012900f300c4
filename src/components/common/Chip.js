import React from 'react';
import {View} from 'react-native';
import {CARD_GAP, radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function Chip({
  label,
  icon,
  isSelected,
  role = 'radio',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({children}) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: {backgroundColor: colors.action, borderColor: colors.action},
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
}));
