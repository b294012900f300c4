import React from 'react';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** One choice in a sheet. */
export function OptionRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'action' : 'strongBorder'}
        />
      }
      {...rowProps}
    />
  );
}
