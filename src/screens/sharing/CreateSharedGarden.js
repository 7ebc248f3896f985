import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {DateField} from '../../components/controls/date_field';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {useDiscardGuard} from '../../components/controls/use_discard_guard';
import {ChoiceChips} from '../../components/sharing/choice_chips';
import {SourceGardenFields} from '../../components/sharing/create/source_garden_fields';
import {SurveyFields} from '../../components/sharing/create/survey_fields';
import {describeError} from '../../components/sharing/error_text';
import {RequestError} from '../../components/sharing/request_error';
import {useRequest} from '../../components/sharing/use_request';
import {addDays, getToday} from '../../domain/dates';
import {
  CAPACITIES,
  getLastDeletionDay,
  parseSurveyForm,
} from '../../domain/shared_gardens';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {useGardenRedirect} from './use_garden_redirect';

const DEFAULT_WINDOW_DAY_COUNT = 14;
const DEFAULT_LIFETIME_DAYS = 30;

function buildInitialForm() {
  const today = getToday();
  return {
    template: 'datepick',
    question: '',
    optionsTexts: {vote: '', attendance: t('sharing.create.attendanceOptions')},
    startDay: addDays(today, 1),
    endDay: addDays(today, DEFAULT_WINDOW_DAY_COUNT),
    dayFilter: 'all',
    excludedDays: [],
    capacity: 'medium',
    deletionDay: addDays(today, DEFAULT_LIFETIME_DAYS),
    sourceGardenId: null,
  };
}

function hasTypedText({question, optionsTexts}) {
  return (
    `${question}${optionsTexts.vote}`.trim() !== '' ||
    optionsTexts.attendance !== t('sharing.create.attendanceOptions')
  );
}

export function CreateSharedGardenScreen({navigation, route}) {
  const {sharingStore} = useStore();
  const {isBusy, error, runRequest} = useRequest();
  const [form, setForm] = useState(buildInitialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [gardenId, setGardenId] = useState(null);
  const {capacity, deletionDay, sourceGardenId} = form;
  const {output: survey, errors} = parseSurveyForm(form);

  // Only the review screen sets it, so a note that is added later stays private.
  const readableNoteIds = route.params?.reviewedNoteIds ?? [];
  const clearReview = () => navigation.setParams({reviewedNoteIds: []});

  useDiscardGuard(hasTypedText(form) && !gardenId);
  useGardenRedirect(gardenId);

  const editForm = useCallback(
    changes => setForm(previousForm => ({...previousForm, ...changes})),
    [],
  );

  function selectSourceGarden(id) {
    clearReview();
    editForm({sourceGardenId: id});
  }

  function reviewNotes() {
    navigation.navigate('ReviewSharedNotes', {sourceGardenId});
  }

  async function createGarden() {
    setIsSubmitted(true);
    if (survey) {
      const fields = {capacity, deletionDay, sourceGardenId, readableNoteIds};
      setGardenId(await sharingStore.createGarden({survey, ...fields}));
    }
  }

  return (
    <ScrollScreen>
      <SurveyFields
        form={form}
        errors={isSubmitted ? errors : {}}
        onEdit={editForm}
      />
      <ChoiceChips
        label={t('sharing.create.capacity')}
        hint={t('sharing.create.capacityHint')}
        choices={Object.entries(CAPACITIES).map(([value, count]) => ({
          value,
          label: t('sharing.people', {count}),
        }))}
        value={capacity}
        onChange={value => editForm({capacity: value})}
      />
      <View style={styles.field}>
        <DateField
          label={t('sharing.create.deletionDay')}
          value={deletionDay}
          minimumDay={getToday()}
          maximumDay={getLastDeletionDay(getToday())}
          onChange={day => editForm({deletionDay: day})}
        />
        <AppText variant="caption" color="textMuted">
          {t('sharing.create.deletionHint')}
        </AppText>
      </View>
      <SourceGardenFields
        sourceGardenId={sourceGardenId}
        readableNoteCount={readableNoteIds.length}
        onSelectGarden={selectSourceGarden}
        onToggleNotes={readableNoteIds.length > 0 ? clearReview : reviewNotes}
      />
      <RequestError
        message={
          isSubmitted && !survey
            ? t('sharing.fieldErrors.summary')
            : describeError(error, 'garden')
        }
      />
      <Button
        label={t('sharing.create.submit')}
        isBusy={isBusy}
        onPress={() => runRequest(createGarden)}
      />
      <AppText variant="caption" color="textMuted" style={styles.privacy}>
        {t('sharing.create.privacy')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  privacy: {textAlign: 'center'},
});
