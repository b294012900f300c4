import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {CHIP_IDS} from '../../services/guide/chips';
import {ChoiceChips} from '../common/ChoiceChips';

const CHIP_ICONS = {
  sights: 'castle',
  food: 'silverware-fork-knife',
  money: 'cash-multiple',
  pharmacy: 'pill',
  wifi: 'wifi',
  other: 'dots-horizontal-circle-outline',
};

export function CategoryChips({selectedChipId, onSelect}) {
  const {t} = useLocale();
  const options = CHIP_IDS.map(id => ({
    id,
    icon: CHIP_ICONS[id],
    label: t(`chips.${id}`),
  }));
  return (
    <ChoiceChips
      options={options}
      selectedId={selectedChipId}
      onSelect={onSelect}
    />
  );
}
