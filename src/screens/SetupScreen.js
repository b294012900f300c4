import React from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActionBar} from '../components/common/ActionBar';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {FocusedStatusBar} from '../components/common/FocusedStatusBar';
import {PageEdge} from '../components/common/Header';
import {PageContent} from '../components/common/PageContent';
import {Scene} from '../components/common/Scene';
import {DownloadCard} from '../components/downloads/DownloadCard';
import {GuideDownloadCard} from '../components/downloads/GuideDownloadCard';
import {ManifestNotice} from '../components/downloads/ManifestNotice';
import {LanguageControl} from '../components/settings/LanguageControl';
import {LocationPermissionCard} from '../components/settings/LocationPermissionCard';
import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';
import {useUpdateSettings} from '../hooks/useUpdateSettings';
import {ROUTES} from '../navigation/routeNames';
import {REGION_IDS} from '../services/downloads/itemIds';
import {CARD_GAP} from '../theme/metrics';

const SCENE_HEIGHT_RATIO = 0.29;

export function SetupScreen({navigation}) {
  const {t} = useLocale();
  const sceneHeight = useWindowDimensions().height * SCENE_HEIGHT_RATIO;
  const updateSettings = useUpdateSettings();
  const isGuideReady = useServiceState(
    'guide',
    guide => guide.status === 'ready',
  );
  const completeSetup = () => updateSettings({isSetupComplete: true});

  return (
    <>
      <ScrollView contentContainerStyle={styles.page}>
        <FocusedStatusBar barStyle="dark-content" />
        <View style={[styles.scene, {minHeight: sceneHeight}]}>
          <Scene name="bay" />
          <PageEdge />
        </View>
        <PageContent style={styles.content}>
          <View style={styles.titles}>
            <AppText role="heading" variant="pageTitle" color="action">
              {t('common.appName')}
            </AppText>
            <AppText color="textSecondary">{t('setup.tagline')}</AppText>
          </View>
          <LanguageControl />
          <ManifestNotice />
          <GuideDownloadCard />
          <DownloadCard
            itemIds={REGION_IDS}
            icon="map-outline"
            title={t('setup.downloadMaps')}
          />
          <LocationPermissionCard />
          <Button
            label={t('setup.chooseRegions')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate(ROUTES.downloads)}
          />
        </PageContent>
      </ScrollView>
      <ActionBar
        actions={[
          {
            label: t(isGuideReady ? 'setup.start' : 'setup.skip'),
            variant: isGuideReady ? 'primary' : 'tinted',
            onPress: completeSetup,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  scene: {flexGrow: 1, justifyContent: 'flex-end'},
  content: {gap: CARD_GAP, paddingBottom: CARD_GAP},
  titles: {marginBottom: 4},
});
