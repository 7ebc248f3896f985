import {useState} from 'react';
import {useSheetRef} from 'react-native-actions-sheet';
import {START_DAY_REMINDER_TIME} from '../../../domain/schedule';
import {t} from '../../../i18n';
import {formatTime} from '../../../i18n/dates';
import {DateForm} from '../../reminders/date_form';
import {InlineBanner} from '../../controls/banner';
import {TimeForm} from '../../reminders/time_form';
import {Sheet} from '../sheet';

/** Sets a note's dates, then asks for a time if their 09:00 has passed. */
export function DateSheet({payload: {noteId}}) {
  const sheetRef = useSheetRef();
  const [needsTime, setNeedsTime] = useState(false);
  const closeSheet = () => sheetRef.current?.hide();
  return (
    <Sheet
      title={t(needsTime ? 'reminders.time.title' : 'reminders.date.title')}
      closeLabel={t('common.cancel')}>
      {needsTime ? (
        <>
          <InlineBanner
            message={t('reminders.time.morningPassed', {
              time: formatTime(START_DAY_REMINDER_TIME),
            })}
          />
          <TimeForm noteId={noteId} onDone={closeSheet} />
        </>
      ) : (
        <DateForm
          noteId={noteId}
          onDone={closeSheet}
          onTimePassed={() => setNeedsTime(true)}
        />
      )}
    </Sheet>
  );
}
