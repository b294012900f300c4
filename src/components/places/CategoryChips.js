import React, {memo} from 'react';
import {useLocale} from '../../context/LocaleContext';
import {CHIP_IDS} from '../../services/guide/chips';
import {Chip, ChipScroller} from '../common/Chip';

const CHIP_ICONS = {
  sights: 'castle',
  food: 'silverware-fork-knife',
  money: 'cash-multiple',
  pharmacy: 'pill',
  wifi: 'wifi',
  other: 'dots-horizontal-circle-outline',
};

export const CategoryChips = memo(function CategoryChips({
  selectedChipId,
  onSelect,
}) {
  const {t} = useLocale();
  return (
    <ChipScroller>
      {CHIP_IDS.map(chipId => (
        <Chip
          key={chipId}
          icon={CHIP_ICONS[chipId]}
          label={t(`chips.${chipId}`)}
          isSelected={chipId === selectedChipId}
          onPress={() => onSelect(chipId)}
        />
      ))}
    </ChipScroller>
  );
});
