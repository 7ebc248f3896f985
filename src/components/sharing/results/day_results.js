import {View} from 'react-native';
import {countAvailable, listBestDays, tallyDays} from '../../../domain/tallies';
import {t} from '../../../i18n';
import {formatDay} from '../../../i18n/dates';
import {createStylesHook, RADIUS, SPACING} from '../../../theme';
import {AppText} from '../../controls/app_text';
import {describeDayCounts, describeMarks} from '../garden_text';
import {PagedSection} from './paged_section';
import {TallyRow} from './tally_row';

const MAX_BEST_DAY_COUNT = 3;
const INITIAL_ROW_COUNT = 5;

function BestDays({tallies, totalCount}) {
  const styles = useStyles();
  if (tallies.length === 0) {
    return <AppText>{t('sharing.results.noBestDay')}</AppText>;
  }
  const hiddenCount = tallies.length - MAX_BEST_DAY_COUNT;
  return (
    <View accessible testID="best-days" style={styles.card}>
      <AppText variant="label">
        {t('sharing.results.bestDay', {count: tallies.length})}
      </AppText>
      {tallies.slice(0, MAX_BEST_DAY_COUNT).map(({day}) => (
        <AppText key={day} variant="title">
          {formatDay(day)}
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label">
          {t('sharing.results.moreDays', {count: hiddenCount})}
        </AppText>
      )}
      <AppText>
        {t('sharing.results.available', {
          availableCount: countAvailable(tallies[0]),
          totalCount,
        })}
      </AppText>
    </View>
  );
}

export function DayResults({survey, answers}) {
  const tallies = tallyDays(survey.days, answers);

  function renderTally({day, ...namesByMark}) {
    return (
      <TallyRow
        key={day}
        label={formatDay(day)}
        countText={describeDayCounts(namesByMark)}
        yesCount={namesByMark.yes.length}
        maybeCount={namesByMark.maybe.length}
        totalCount={answers.length}
        details={describeMarks(namesByMark)}
      />
    );
  }

  return (
    <>
      <BestDays tallies={listBestDays(tallies)} totalCount={answers.length} />
      <PagedSection
        title={t('sharing.results.days')}
        footer={t('sharing.results.tapHint')}
        items={tallies}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={renderTally}
      />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: 2,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.success,
    backgroundColor: colors.successSoft,
  },
}));
