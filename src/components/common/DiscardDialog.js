import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {Dialog} from './Dialog';

/** Asks before a form's text is lost. `guard` comes from `useDiscardGuard`. */
export function DiscardDialog({guard}) {
  const {t} = useLocale();
  return (
    <Dialog
      isVisible={guard.isConfirming}
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keepEditing')}
      isDestructive
      onConfirm={guard.closeForm}
      onCancel={guard.keepEditing}
    />
  );
}
