import {useSheetRef} from 'react-native-actions-sheet';
import {t} from '../../../i18n';
import {TimeForm} from '../../reminders/time_form';
import {Sheet} from '../sheet';

export function TimeSheet({payload: {noteId}}) {
  const sheetRef = useSheetRef();
  return (
    <Sheet title={t('reminders.time.title')} closeLabel={t('common.cancel')}>
      <TimeForm noteId={noteId} onDone={() => sheetRef.current?.hide()} />
    </Sheet>
  );
}
