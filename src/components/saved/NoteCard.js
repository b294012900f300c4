import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

export function NoteCard({note, onPress}) {
  const {t} = useLocale();
  return (
    <Card onPress={onPress} style={useStyles().card}>
      <AppText variant="label" color="textMuted">
        {t('note.title')}
      </AppText>
      <AppText>{note.text}</AppText>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {gap: 2, backgroundColor: colors.noteTint},
}));
