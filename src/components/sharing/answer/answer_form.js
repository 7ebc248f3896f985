import {observer} from 'mobx-react';
import {useCallback, useState} from 'react';
import {t} from '../../../i18n';
import {useServices, useStore} from '../../../stores/context';
import {AppText} from '../../controls/app_text';
import {Button} from '../../controls/button';
import {describeError, getErrorHint} from '../error_text';
import {RequestError} from '../request_error';
import {useRequest} from '../use_request';
import {ANSWER_FIELDS_BY_TYPE, DraftField} from './answer_fields';
import {CreaturePicker} from './creature_picker';

// The status banner names these.
const BANNER_ERROR_CODES = ['offline', 'garden_full', 'gone'];

function describeFailure(error, fieldErrors) {
  if (Object.keys(fieldErrors).length > 0) {
    return t('sharing.fieldErrors.summary');
  }
  return BANNER_ERROR_CODES.includes(error?.code)
    ? t('sharing.answer.notSent')
    : describeError(error);
}

export const AnswerForm = observer(function AnswerForm({garden}) {
  const {sharingStore} = useStore();
  const {haptics} = useServices();
  const {isBusy, error, runRequest} = useRequest();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {id, survey} = garden;
  const {sentAnswer, isUnconfirmed} = sharingStore.getOwnAnswer(id);
  const Fields = ANSWER_FIELDS_BY_TYPE[survey.type];

  const form = {
    draft: sharingStore.getDraft(id),
    errors: isSubmitted ? sharingStore.parseDraft(id).errors : {},
    disabled: isBusy || !sharingStore.canAnswer(garden),
    onEdit: useCallback(
      changes => sharingStore.editDraft(id, changes),
      [id, sharingStore],
    ),
  };

  async function submitDraft() {
    setIsSubmitted(true);
    if (await sharingStore.submitDraft(id)) {
      haptics.playTick();
    }
  }

  return (
    <>
      {garden.role === 'invitee' && !sharingStore.hasRoomToAnswer(garden) && (
        <AppText>{getErrorHint('garden_full')}</AppText>
      )}
      <CreaturePicker
        appearance={form.draft.appearance}
        disabled={form.disabled}
        onChange={appearance => form.onEdit({appearance})}
      />
      <DraftField
        form={form}
        name="name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <Fields survey={survey} form={form} />
      <RequestError message={describeFailure(error, form.errors)} />
      <Button
        label={t(
          survey.isFamilyList ? 'sharing.family.send' : 'sharing.answer.send',
        )}
        isBusy={isBusy}
        disabled={form.disabled}
        onPress={() => runRequest(submitDraft)}
      />
      {sentAnswer && !isUnconfirmed && (
        <Button
          label={t('sharing.answer.discardChanges')}
          variant="plain"
          onPress={() => sharingStore.discardDraft(id)}
        />
      )}
    </>
  );
});
