import {tallyItems, tallyVotes} from '../../../domain/tallies';
import {t} from '../../../i18n';
import {joinTexts} from '../garden_text';
import {PagedSection} from './paged_section';
import {TallyRow} from './tally_row';

const INITIAL_ROW_COUNT = 20;

function CountResults({tallies, totalCount}) {
  function renderTally({label, names}) {
    return (
      <TallyRow
        key={label}
        label={label}
        countText={t('sharing.people', {count: names.length})}
        yesCount={names.length}
        totalCount={totalCount}
        details={joinTexts(names)}
      />
    );
  }
  return (
    <PagedSection
      title={t('sharing.results.totals')}
      footer={t('sharing.results.tapHint')}
      items={tallies}
      initialCount={INITIAL_ROW_COUNT}
      renderItem={renderTally}
    />
  );
}

export function VoteResults({survey, answers}) {
  const tallies = tallyVotes(survey.options, answers);
  return <CountResults tallies={tallies} totalCount={answers.length} />;
}

export function ItemResults({answers}) {
  const tallies = tallyItems(answers);
  return <CountResults tallies={tallies} totalCount={answers.length} />;
}
