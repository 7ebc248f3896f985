import {StyleSheet, View} from 'react-native';
import {t} from '../../../i18n';
import {DISABLED_OPACITY} from '../../../theme';
import {TextField} from '../../controls/text_field';
import {describeFieldError} from '../error_text';
import {AvailabilityCalendar} from './availability_calendar';
import {OptionList} from './option_list';

/**
 * @typedef {object} AnswerFormState
 * @property {object} draft
 * @property {object} errors parseForm's errors.
 * @property {boolean} disabled
 * @property {(changes: object) => void} onEdit
 */

/** Edits the draft's field `name`. `form` is an AnswerFormState. */
export function DraftField({form, name, errorName = name, ...props}) {
  return (
    <View
      aria-disabled={form.disabled}
      style={form.disabled && styles.disabled}>
      <TextField
        label={t(`sharing.answer.${name}`)}
        initialText={form.draft[name]}
        error={describeFieldError(form.errors[errorName])}
        readOnly={form.disabled}
        onChangeText={text => form.onEdit({[name]: text})}
        {...props}
      />
    </View>
  );
}

function NoteFields({form}) {
  return <DraftField form={form} name="text" multiline />;
}

function ListFields({form}) {
  return (
    <DraftField form={form} name="itemsText" errorName="items" multiline />
  );
}

function VoteFields({survey, form}) {
  return (
    <>
      <OptionList
        options={survey.options}
        selectedIndex={form.draft.optionIndex}
        error={describeFieldError(form.errors.optionIndex)}
        disabled={form.disabled}
        onSelect={optionIndex => form.onEdit({optionIndex})}
      />
      <DraftField form={form} name="comment" multiline />
    </>
  );
}

function DateFields({survey, form}) {
  return (
    <>
      <AvailabilityCalendar
        days={survey.days}
        marks={form.draft.marks}
        disabled={form.disabled}
        onEdit={form.onEdit}
      />
      <DraftField form={form} name="comment" multiline />
    </>
  );
}

export const ANSWER_FIELDS_BY_TYPE = {
  note: NoteFields,
  list: ListFields,
  vote: VoteFields,
  datepick: DateFields,
};

const styles = StyleSheet.create({disabled: {opacity: DISABLED_OPACITY}});
