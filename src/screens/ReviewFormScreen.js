import React, {useState} from 'react';
import {AppText} from '../components/common/AppText';
import {DiscardDialog} from '../components/common/DiscardDialog';
import {Notice} from '../components/common/Notice';
import {Group} from '../components/common/Section';
import {StackScreen} from '../components/common/StackScreen';
import {TextField} from '../components/common/TextField';
import {PriceLevelChips} from '../components/places/PriceLevelChips';
import {ScorePicker} from '../components/reviews/ScorePicker';
import {useLocale} from '../context/LocaleContext';
import {useServices} from '../context/ServicesContext';
import {useSnackbar} from '../context/SnackbarContext';
import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {useIsOnline} from '../hooks/useIsOnline';
import {useReportedAction} from '../hooks/useReportedAction';
import {
  MAX_AUTHOR_LENGTH,
  MAX_REVIEW_LENGTH,
} from '../services/reviews/createOwnReviewService';

const EMPTY_DRAFT = {score: null, priceLevel: null, text: '', author: ''};

export function ReviewFormScreen({route}) {
  const {placeId, placeName} = route.params;
  const {t} = useLocale();
  const {ownReviews} = useServices();
  const isOnline = useIsOnline();
  const runAction = useReportedAction();
  const showSnackbar = useSnackbar();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const guard = useDiscardGuard(draft !== EMPTY_DRAFT);

  const changeDraft = changes => setDraft({...draft, ...changes});
  const getLengthError = (text, limit) =>
    text.trim().length > limit && t('errors.tooLong', {count: limit});
  const textError = getLengthError(draft.text, MAX_REVIEW_LENGTH);
  const authorError = getLengthError(draft.author, MAX_AUTHOR_LENGTH);

  async function submitReview() {
    setIsSubmitting(true);
    if (await runAction(() => ownReviews.queueReview(placeId, draft))) {
      showSnackbar(t(isOnline ? 'reviewForm.thanks' : 'reviewForm.queued'));
      guard.closeForm();
    } else {
      setIsSubmitting(false);
    }
  }

  const submitAction = {
    label: t(
      draft.score === null ? 'reviewForm.chooseScore' : 'reviewForm.send',
    ),
    disabled:
      draft.score === null || Boolean(textError || authorError) || isSubmitting,
    onPress: submitReview,
  };

  return (
    <StackScreen
      title={t('reviews.own')}
      subtitle={placeName}
      actions={[submitAction]}>
      <Group label={t('reviewForm.score')}>
        <ScorePicker
          selectedScore={draft.score}
          onSelect={score => changeDraft({score})}
        />
        <AppText variant="metadata" color="textMuted">
          {t('reviewForm.scoreHint')}
        </AppText>
      </Group>
      <Group label={t('reviewForm.priceLevel')}>
        <PriceLevelChips
          selectedLevels={[draft.priceLevel]}
          onPress={level =>
            changeDraft({priceLevel: level === draft.priceLevel ? null : level})
          }
        />
      </Group>
      <TextField
        label={t('reviewForm.text')}
        placeholder={t('reviewForm.textPlaceholder')}
        value={draft.text}
        onChangeText={text => changeDraft({text})}
        characterLimit={MAX_REVIEW_LENGTH}
        error={textError}
        multiline
      />
      <TextField
        label={t('reviewForm.author')}
        value={draft.author}
        onChangeText={author => changeDraft({author})}
        characterLimit={MAX_AUTHOR_LENGTH}
        error={authorError}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice icon="shield-check-outline" message={t('reviewForm.privacy')} />
      <DiscardDialog guard={guard} />
    </StackScreen>
  );
}
