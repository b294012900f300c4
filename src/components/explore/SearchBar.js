import React from 'react';
import {TextInput, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {CARD_GAP, radii} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';

const MAX_QUERY_LENGTH = 100;

export function SearchBar({
  query,
  hasFilters,
  isEnabled,
  onChangeQuery,
  onOpenFilters,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useLocale();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon name="magnify" size={22} />
        <TextInput
          role="searchbox"
          aria-label={t('explore.search')}
          value={query}
          onChangeText={onChangeQuery}
          readOnly={!isEnabled}
          placeholder={t('explore.searchPlaceholder')}
          placeholderTextColor={colors.textMuted}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={1.5}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('explore.clearSearch')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </View>
      <IconButton
        icon="tune-variant"
        label={t('filters.title')}
        variant={hasFilters ? 'onHeaderActive' : 'onHeader'}
        disabled={!isEnabled}
        onPress={onOpenFilters}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 10},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: CARD_GAP,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
