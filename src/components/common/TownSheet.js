import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {REGION_IDS} from '../../services/downloads/itemIds';
import {RowsCard} from './Card';
import {OptionRow} from './OptionRow';
import {Group} from './Section';
import {Sheet} from './Sheet';

function TownOptions({towns, defaultLabel, selectedTownId, onSelect}) {
  const {t, language, getLocalized} = useLocale();
  const collator = new Intl.Collator(language);
  const options = towns
    .map(town => ({...town, title: getLocalized(town, 'name')}))
    .sort((a, b) => collator.compare(a.title, b.title));

  return (
    <>
      <RowsCard>
        <OptionRow
          icon="crosshairs-gps"
          title={defaultLabel}
          isSelected={!selectedTownId}
          onPress={() => onSelect(null)}
        />
      </RowsCard>
      {REGION_IDS.filter(regionId =>
        towns.some(town => town.regionId === regionId),
      ).map(regionId => (
        <Group key={regionId} label={t(`downloads.items.${regionId}`)}>
          <RowsCard>
            {options
              .filter(option => option.regionId === regionId)
              .map(({id, title}) => (
                <OptionRow
                  key={id}
                  title={title}
                  isSelected={id === selectedTownId}
                  onPress={() => onSelect(id)}
                />
              ))}
          </RowsCard>
        </Group>
      ))}
    </>
  );
}

/** Chooses one of `towns`, or null for the option named `defaultLabel`. */
export function TownSheet({
  isVisible,
  title,
  onSelect,
  onClose,
  ...optionProps
}) {
  function selectTown(townId) {
    onClose();
    onSelect(townId);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <TownOptions {...optionProps} onSelect={selectTown} />
    </Sheet>
  );
}
