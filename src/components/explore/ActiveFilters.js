import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {Badge} from '../common/Badge';
import {Touchable} from '../common/Touchable';

/** Each active filter as `{label, removal}`, where `removal` is the change to `filters` that turns it off. */
function listActiveFilters(
  {subcategories, priceLevels, minRating, isOpenNow},
  {t, formatSubcategory, formatPriceLevel},
) {
  return [
    isOpenNow && {label: t('filters.openNow'), removal: {isOpenNow: false}},
    subcategories.length > 0 && {
      label: subcategories.map(formatSubcategory).join(', '),
      removal: {subcategories: []},
    },
    priceLevels.length > 0 && {
      label: priceLevels.map(formatPriceLevel).join(', '),
      removal: {priceLevels: []},
    },
    minRating !== null && {
      label: t('filters.ratingFrom', {rating: minRating}),
      removal: {minRating: null},
    },
  ].filter(Boolean);
}

export function hasActiveFilters({
  subcategories,
  priceLevels,
  minRating,
  isOpenNow,
}) {
  return (
    isOpenNow ||
    subcategories.length > 0 ||
    priceLevels.length > 0 ||
    minRating !== null
  );
}

export function ActiveFilters({filters, onChange}) {
  const locale = useLocale();
  return (
    hasActiveFilters(filters) && (
      <View style={styles.filters}>
        {listActiveFilters(filters, locale).map(({label, removal}) => (
          <Touchable
            key={label}
            aria-label={locale.t('filters.remove', {filter: label})}
            onPress={() => onChange({...filters, ...removal})}
            style={styles.filter}>
            <Badge icon="close" label={label} />
          </Touchable>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -8,
  },
  filter: {justifyContent: 'center', maxWidth: '100%'},
});
