import {StyleSheet, View} from 'react-native';
import {getToday} from '../../../domain/dates';
import {clampWindowEnd, getLastWindowDay} from '../../../domain/shared_gardens';
import {t} from '../../../i18n';
import {SPACING} from '../../../theme';
import {DateField} from '../../controls/date_field';
import {TextField} from '../../controls/text_field';
import {ChoiceChips} from '../choice_chips';
import {describeFieldError} from '../error_text';
import {SURVEY_ICONS} from '../survey_icons';
import {OfferedDaysField} from './offered_days_field';

function DateWindowFields({form, errors, onEdit}) {
  return (
    <>
      <View style={styles.row}>
        <DateField
          label={t('sharing.create.startDay')}
          value={form.startDay}
          minimumDay={getToday()}
          style={styles.column}
          onChange={startDay =>
            onEdit({startDay, endDay: clampWindowEnd(startDay, form.endDay)})
          }
        />
        <DateField
          label={t('sharing.create.endDay')}
          value={form.endDay}
          minimumDay={form.startDay}
          maximumDay={getLastWindowDay(form.startDay)}
          style={styles.column}
          onChange={endDay => onEdit({endDay})}
        />
      </View>
      <OfferedDaysField
        startDay={form.startDay}
        endDay={form.endDay}
        dayFilter={form.dayFilter}
        excludedDays={form.excludedDays}
        error={describeFieldError(errors.days)}
        onEdit={onEdit}
      />
    </>
  );
}

/** The template, the question, and the template's options or date window. */
export function SurveyFields({form, errors, onEdit}) {
  const {template, optionsTexts} = form;
  return (
    <>
      <ChoiceChips
        label={t('sharing.create.template')}
        hint={t(`sharing.create.hints.${template}`)}
        choices={Object.entries(SURVEY_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`sharing.types.${value}`),
        }))}
        value={template}
        onChange={value => onEdit({template: value})}
      />
      <TextField
        label={t('sharing.create.question')}
        placeholder={t(`sharing.create.examples.${template}`)}
        error={describeFieldError(errors.question)}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={question => onEdit({question})}
      />
      {template in optionsTexts && (
        <TextField
          key={template}
          label={t('sharing.create.options')}
          placeholder={t('sharing.create.optionsExample')}
          initialText={optionsTexts[template]}
          error={describeFieldError(errors.options)}
          multiline
          onChangeText={text =>
            onEdit({optionsTexts: {...optionsTexts, [template]: text}})
          }
        />
      )}
      {template === 'datepick' && (
        <DateWindowFields form={form} errors={errors} onEdit={onEdit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  column: {flexGrow: 1, minWidth: 136},
});
