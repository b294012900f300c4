import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {Chip, ChipGroup} from '../common/Chip';

const PRICE_LEVELS = [1, 2, 3, 4];

export function PriceLevelChips({role, selectedLevels, onPress}) {
  const {t, formatPriceLevel} = useLocale();
  return (
    <ChipGroup>
      {PRICE_LEVELS.map(level => (
        <Chip
          key={level}
          role={role}
          label={formatPriceLevel(level)}
          aria-label={t(`priceLevels.${level}`)}
          isSelected={selectedLevels.includes(level)}
          onPress={() => onPress(level)}
        />
      ))}
    </ChipGroup>
  );
}
