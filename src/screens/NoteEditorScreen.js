import React, {useState} from 'react';
import {Dialog} from '../components/common/Dialog';
import {DiscardDialog} from '../components/common/DiscardDialog';
import {StackScreen} from '../components/common/StackScreen';
import {TextField} from '../components/common/TextField';
import {useLocale} from '../context/LocaleContext';
import {useServices} from '../context/ServicesContext';
import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {useReportedAction} from '../hooks/useReportedAction';
import {MAX_NOTE_LENGTH} from '../services/savedItems/createSavedItemsService';

export function NoteEditorScreen({route}) {
  const {place} = route.params;
  const {t, getLocalized} = useLocale();
  const {savedItems} = useServices();
  const runAction = useReportedAction();
  const [savedText] = useState(
    () => savedItems.getState().notes.get(place.id)?.text ?? '',
  );
  const [text, setText] = useState(savedText);
  const [isEmptyErrorShown, setIsEmptyErrorShown] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const guard = useDiscardGuard(text.trim() !== savedText);

  const isEmpty = text.trim() === '';
  const isTooLong = text.trim().length > MAX_NOTE_LENGTH;

  async function closeAfter(action) {
    setIsConfirmingDeletion(false);
    if (await runAction(action)) {
      guard.closeForm();
    }
  }

  function saveNote() {
    if (!isEmpty) {
      closeAfter(() => savedItems.saveNote(place, text));
    } else if (savedText === '') {
      setIsEmptyErrorShown(true);
    } else {
      setIsConfirmingDeletion(true);
    }
  }

  return (
    <StackScreen
      title={t('note.title')}
      subtitle={getLocalized(place, 'name')}
      actions={[
        {label: t('common.save'), disabled: isTooLong, onPress: saveNote},
      ]}>
      <TextField
        label={t('note.fieldLabel')}
        placeholder={t('note.placeholder')}
        value={text}
        onChangeText={setText}
        characterLimit={MAX_NOTE_LENGTH}
        error={
          (isTooLong && t('errors.tooLong', {count: MAX_NOTE_LENGTH})) ||
          (isEmpty && isEmptyErrorShown && t('note.emptyError'))
        }
        multiline
        autoFocus
      />
      <DiscardDialog guard={guard} />
      <Dialog
        isVisible={isConfirmingDeletion}
        icon="trash-can-outline"
        title={t('note.deleteTitle')}
        message={t('note.deleteMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        isDestructive
        onConfirm={() => closeAfter(() => savedItems.removeNote(place.id))}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </StackScreen>
  );
}
