import {observer} from 'mobx-react';
import {useSheetRef} from 'react-native-actions-sheet';
import {t} from '../../../i18n';
import {useServices, useStore} from '../../../stores/context';
import {AppText} from '../../controls/app_text';
import {Button} from '../../controls/button';
import {CreatureCard} from '../../sharing/creature_card';
import {describeError} from '../../sharing/error_text';
import {describeAnswer} from '../../sharing/garden_text';
import {RequestError} from '../../sharing/request_error';
import {confirmDeletion} from '../../sharing/use_garden_actions';
import {useRequest} from '../../sharing/use_request';
import {Sheet} from '../sheet';

export const ResponseSheet = observer(function ResponseSheet({
  payload: {gardenId, response},
}) {
  const {sharingStore} = useStore();
  const {dialogs} = useServices();
  const sheetRef = useSheetRef();
  const {isBusy, error, runRequest} = useRequest();
  const garden = sharingStore.getGarden(gardenId);
  const {answer} = response;

  async function deleteResponse() {
    if (await confirmDeletion(dialogs, 'deleteResponse')) {
      await runRequest(async () => {
        await sharingStore.deleteResponse(gardenId, response.id);
        sheetRef.current?.hide();
      });
    }
  }

  return (
    <Sheet title={t('sharing.response.title')}>
      {garden && answer && (
        <CreatureCard
          appearance={answer.appearance}
          title={answer.name}
          text={describeAnswer(garden.survey, answer)}
        />
      )}
      {!answer && <AppText>{t('sharing.response.unreadableHint')}</AppText>}
      <RequestError message={describeError(error)} />
      {garden && sharingStore.canManage(garden) && (
        <Button
          label={t('sharing.response.delete')}
          variant="danger"
          isBusy={isBusy}
          onPress={deleteResponse}
        />
      )}
    </Sheet>
  );
});
