import {observer} from 'mobx-react';
import {useEffect, useReducer} from 'react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {Row} from '../cells/row';
import {describeCountdown} from './garden_text';
import {SURVEY_ICONS} from './survey_icons';
import {useIsVisible} from './use_garden_sync';

const COUNTDOWN_INTERVAL_MS = 30_000;

function describeProgress(garden, sharingStore) {
  if (garden.role === 'creator') {
    const count = sharingStore.getResponses(garden.id).length;
    return t('sharing.results.answerCount', {count});
  }
  const {draft, sentAnswer} = sharingStore.getOwnAnswer(garden.id);
  if (draft) {
    return t('sharing.tab.unsent');
  }
  return t(sentAnswer ? 'sharing.tab.answered' : 'sharing.tab.unanswered');
}

export const GardenRow = observer(function GardenRow({garden, onPress}) {
  const {sharingStore} = useStore();
  const isVisible = useIsVisible();
  const [, updateCountdown] = useReducer(count => count + 1, 0);
  const {id, role, survey} = garden;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    if (role === 'creator') {
      sharingStore.refreshGarden(id);
    }
    const timer = setInterval(updateCountdown, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [id, isVisible, role, sharingStore]);

  const subtitle = [
    describeProgress(garden, sharingStore),
    describeCountdown(garden, sharingStore),
  ].join(' · ');
  return (
    <Row
      title={survey.question}
      subtitle={subtitle}
      aria-label={`${survey.question}, ${subtitle}`}
      icon={SURVEY_ICONS[survey.type]}
      color={sharingStore.isClosed(garden) ? 'textMuted' : 'text'}
      numberOfLines={2}
      hasChevron
      onPress={onPress}
    />
  );
});
