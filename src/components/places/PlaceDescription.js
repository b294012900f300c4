import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {AppText} from '../common/AppText';
import {RowsCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';

/** The description, facts and practical tip. Each part is left out when it is empty. */
export function PlaceDescription({place}) {
  const {t, getLocalized} = useLocale();
  const description = getLocalized(place, 'desc');
  const facts = getLocalized(place, 'facts');
  const tip = getLocalized(place, 'tip');
  return (
    <>
      {description !== '' && (
        <AppText color="textSecondary">{description}</AppText>
      )}
      {facts.length > 0 && (
        <Section title={t('detail.facts')}>
          <RowsCard>
            {facts.map(fact => (
              <ListRow
                key={fact}
                icon="lightbulb-on-outline"
                iconColor="gold"
                title={fact}
              />
            ))}
          </RowsCard>
        </Section>
      )}
      {tip !== '' && (
        <Section title={t('detail.tip')}>
          <RowsCard>
            <ListRow icon="sign-direction" title={tip} />
          </RowsCard>
        </Section>
      )}
    </>
  );
}
