import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Section} from '../common/Section';

const FACT_ICONS = {
  registration: 'passport',
  'tourist-tax': 'receipt-text-outline',
  'sunday-closing': 'store-clock-outline',
  money: 'currency-eur',
  water: 'water-outline',
  plugs: 'power-socket-eu',
};

export function PracticalFacts({facts}) {
  const {t, getLocalized} = useLocale();
  return (
    <Section title={t('help.facts')}>
      {facts.map(fact => (
        <Card key={fact.id} style={styles.card}>
          <View style={styles.heading}>
            <Icon
              name={FACT_ICONS[fact.id] ?? 'information-outline'}
              size={22}
              color="action"
            />
            <AppText variant="rowTitle" style={styles.title}>
              {getLocalized(fact, 'title')}
            </AppText>
          </View>
          <AppText color="textSecondary">{getLocalized(fact, 'text')}</AppText>
          <AppText variant="metadata" color="textMuted">
            {t('help.checkedOn', {year: fact.checkedOn.slice(0, 4)})}
          </AppText>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 10},
  title: {flex: 1},
});
