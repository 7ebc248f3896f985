import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {observer} from 'mobx-react';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {Button} from '../../controls/button';
import {EmptyState} from '../../controls/empty_state';
import {ScrollScreen} from '../../controls/scroll_screen';
import {EggPicture} from '../../garden/egg_picture';
import {GardenHeading} from '../garden_heading';
import {GardenLinkActions} from '../link_actions';
import {useGardenActions} from '../use_garden_actions';
import {ItemResults, VoteResults} from './count_results';
import {DayResults} from './day_results';
import {ResponseList} from './response_list';

const TALLIES_BY_TYPE = {
  vote: VoteResults,
  list: ItemResults,
  datepick: DayResults,
};

// Its props do not change with a poll, so it renders only when answers do.
const Results = observer(function Results(props) {
  const {sharingStore} = useStore();
  const {gardenId, survey} = props;
  const answers = sharingStore.listAnswers(gardenId);
  const Tallies = TALLIES_BY_TYPE[survey.type];
  return (
    <>
      {Tallies && answers.length > 0 && (
        <Tallies survey={survey} answers={answers} />
      )}
      <ResponseList
        responses={sharingStore.getResponses(gardenId)}
        {...props}
      />
    </>
  );
});

const NoResponses = observer(function NoResponses({garden}) {
  const canInvite = useStore().sharingStore.canManage(garden);
  return (
    <EmptyState
      picture={<EggPicture size={88} />}
      title={t(canInvite ? 'sharing.results.empty' : 'sharing.results.none')}
      message={canInvite ? t('sharing.invite.hint') : null}>
      {canInvite && <GardenLinkActions gardenId={garden.id} />}
    </EmptyState>
  );
});

/** What only the creator sees. */
export const ResultsView = observer(function ResultsView({garden}) {
  const {sharingStore} = useStore();
  const [keepAction] = useGardenActions(garden).keepActions;
  const {id, survey, capacity} = garden;
  return (
    <ScrollScreen>
      <GardenHeading garden={garden} />
      {sharingStore.getResponses(id).length === 0 ? (
        <NoResponses garden={garden} />
      ) : (
        <Results gardenId={id} survey={survey} capacity={capacity} />
      )}
      {keepAction && (
        <Button
          label={keepAction.title}
          icon={NotebookPen}
          variant="secondary"
          onPress={keepAction.onPress}
        />
      )}
    </ScrollScreen>
  );
});
