import React from 'react';
import {View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {useAd} from '../../hooks/useAd';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useUpdateSettings} from '../../hooks/useUpdateSettings';
import {CARD_GAP, contentColumn, GUTTER, radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

// The strip is fixed on screen, so its text grows less than the list's.
const MAX_FONT_SCALE = 1.3;

function ConsentQuestion() {
  const styles = useStyles();
  const {t} = useLocale();
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.strip}>
      <AppText
        variant="metadata"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}>
        {t('ads.consentQuestion')}
      </AppText>
      <Button
        label={t('common.no')}
        variant="tinted"
        isCompact
        onPress={() => updateSettings({hasAdConsent: false})}
        style={styles.answer}
      />
      <Button
        label={t('common.yes')}
        variant="tinted"
        isCompact
        onPress={() => updateSettings({hasAdConsent: true})}
        style={styles.answer}
      />
    </View>
  );
}

function Banner({ad}) {
  const styles = useStyles();
  const {t} = useLocale();
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(ad.url)} style={styles.strip}>
      <View>
        <Badge label={t('ads.label')} tone="gold" />
      </View>
      <AppText
        variant="metadata"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}>
        {ad.text}
      </AppText>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** The banner, preceded once by the consent question. With no ad it takes no space. */
export function AdStrip({category}) {
  const styles = useStyles();
  const ad = useAd(category);
  const hasAnswered = useServiceState(
    'settings',
    settings => settings.hasAdConsent !== null,
  );
  return (
    ad && (
      <View style={styles.container}>
        {hasAnswered ? <Banner ad={ad} /> : <ConsentQuestion />}
      </View>
    )
  );
}

const useStyles = createStylesHook(colors => ({
  container: {...contentColumn, paddingHorizontal: GUTTER, paddingTop: 6},
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.button,
    backgroundColor: colors.noteTint,
  },
  text: {flex: 1},
  answer: {minWidth: 48, paddingHorizontal: 6, backgroundColor: colors.card},
}));
