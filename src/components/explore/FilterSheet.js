import React, {useState} from 'react';
import {useLocale} from '../../context/LocaleContext';
import {EMPTY_FILTERS} from '../../services/guide/chips';
import {getPlaceAppearance} from '../../theme/placeAppearance';
import {ActionBar} from '../common/ActionBar';
import {RowsCard} from '../common/Card';
import {Chip, ChipGroup} from '../common/Chip';
import {Group} from '../common/Section';
import {Sheet} from '../common/Sheet';
import {SwitchRow} from '../common/SwitchRow';
import {PriceLevelChips} from '../places/PriceLevelChips';

const MIN_RATINGS = [7, 8, 9];

const toggleValue = (values, value) =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];

/** The subcategories of `places`, most frequent first. */
function listSubcategories(places) {
  const counts = new Map();
  places.forEach(({subcategory}) =>
    counts.set(subcategory, (counts.get(subcategory) ?? 0) + 1),
  );
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}

function FilterFields({draft, listPlaces, onChange}) {
  const {t, formatSubcategory} = useLocale();
  const [places] = useState(listPlaces);
  const subcategories = listSubcategories(places);
  const hasVenues = places.some(place => place.category === 'food');

  return (
    <>
      <RowsCard>
        <SwitchRow
          icon="clock-outline"
          title={t('filters.openNow')}
          isOn={draft.isOpenNow}
          onChange={isOpenNow => onChange({isOpenNow})}
        />
      </RowsCard>
      {subcategories.length > 1 && (
        <Group label={t('filters.kind')}>
          <ChipGroup>
            {subcategories.map(subcategory => (
              <Chip
                key={subcategory}
                role="checkbox"
                icon={getPlaceAppearance(subcategory).icon}
                label={formatSubcategory(subcategory)}
                isSelected={draft.subcategories.includes(subcategory)}
                onPress={() =>
                  onChange({
                    subcategories: toggleValue(
                      draft.subcategories,
                      subcategory,
                    ),
                  })
                }
              />
            ))}
          </ChipGroup>
        </Group>
      )}
      {hasVenues && (
        <Group label={t('filters.price')}>
          <PriceLevelChips
            role="checkbox"
            selectedLevels={draft.priceLevels}
            onPress={level =>
              onChange({
                priceLevels: toggleValue(draft.priceLevels, level).sort(),
              })
            }
          />
        </Group>
      )}
      {hasVenues && (
        <Group label={t('filters.minRating')}>
          <ChipGroup>
            {MIN_RATINGS.map(rating => (
              <Chip
                key={rating}
                icon="star"
                label={t('filters.ratingFrom', {rating})}
                isSelected={draft.minRating === rating}
                onPress={() =>
                  onChange({
                    minRating: draft.minRating === rating ? null : rating,
                  })
                }
              />
            ))}
          </ChipGroup>
        </Group>
      )}
    </>
  );
}

/** Edits a copy of `filters`, and offers only the kinds found among `listPlaces()`. */
export function FilterSheet({
  isVisible,
  filters,
  listPlaces,
  onApply,
  onClose,
}) {
  const {t} = useLocale();
  const [changes, setChanges] = useState({});
  const draft = {...filters, ...changes};

  function closeSheet() {
    setChanges({});
    onClose();
  }

  function applyFilters(nextFilters) {
    onApply(nextFilters);
    closeSheet();
  }

  const actions = [
    {
      label: t('filters.clear'),
      variant: 'tinted',
      onPress: () => applyFilters(EMPTY_FILTERS),
    },
    {label: t('filters.apply'), onPress: () => applyFilters(draft)},
  ];

  return (
    <Sheet
      isVisible={isVisible}
      title={t('filters.title')}
      footer={<ActionBar actions={actions} />}
      onClose={closeSheet}>
      <FilterFields
        draft={draft}
        listPlaces={listPlaces}
        onChange={change => setChanges({...changes, ...change})}
      />
    </Sheet>
  );
}
