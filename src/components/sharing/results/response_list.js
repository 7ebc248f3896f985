import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {CAPACITIES} from '../../../domain/shared_gardens';
import {t} from '../../../i18n';
import {Row} from '../../cells/row';
import {showSheet} from '../../sheets/show_sheet';
import {CreatureSprite} from '../../sprites/creature_sprite';
import {summarizeAnswer} from '../garden_text';
import {PagedSection} from './paged_section';

const INITIAL_ROW_COUNT = 10;

function getRowProps(survey, answer) {
  if (answer === null) {
    return {icon: CircleAlert, title: t('sharing.response.unreadable')};
  }
  const subtitle = summarizeAnswer(survey, answer);
  return {
    picture: <CreatureSprite appearance={answer.appearance} size={48} />,
    title: answer.name,
    subtitle,
    'aria-label': `${answer.name}, ${subtitle}`,
  };
}

/** Everyone who has answered, newest first. */
export function ResponseList({gardenId, survey, capacity, responses}) {
  function renderResponse(response) {
    return (
      <Row
        key={response.id}
        numberOfLines={3}
        onPress={() => showSheet('response', {gardenId, response})}
        {...getRowProps(survey, response.answer)}
      />
    );
  }
  return (
    <PagedSection
      title={t('sharing.results.responses', {
        responseCount: responses.length,
        capacity: CAPACITIES[capacity],
      })}
      footer={t('sharing.results.privacy')}
      items={[...responses].reverse()}
      initialCount={INITIAL_ROW_COUNT}
      renderItem={renderResponse}
    />
  );
}
