import React from 'react';
import {StackScreen} from '../components/common/StackScreen';
import {GuideUnavailable} from '../components/downloads/GuideUnavailable';
import {EmergencyNumbers} from '../components/help/EmergencyNumbers';
import {NearestHelp} from '../components/help/NearestHelp';
import {PositionCard} from '../components/help/PositionCard';
import {PracticalFacts} from '../components/help/PracticalFacts';
import {LocationNotice} from '../components/places/LocationNotice';
import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';

export function HelpScreen() {
  const {t} = useLocale();
  const {status, practicalFacts} = useServiceState('guide');
  return (
    <StackScreen title={t('help.title')} subtitle={t('help.subtitle')}>
      <EmergencyNumbers />
      <PositionCard />
      <LocationNotice />
      <NearestHelp />
      {status === 'ready' ? (
        <PracticalFacts facts={practicalFacts} />
      ) : (
        <GuideUnavailable message={t('help.needsGuide')} />
      )}
    </StackScreen>
  );
}
