import {ActivityIndicator, View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, RADIUS, SPACING, useTheme} from '../../theme';
import {Button} from '../controls/button';
import {Headline} from './headline';
import {JobPage} from './job_page';

export function JobProgress({step, progress, isCancellable, onCancel}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const title = t(`backup.steps.${step}`);
  const percentage = Math.round(progress * 100);
  return (
    <JobPage
      footer={
        isCancellable && (
          <Button
            label={t('common.cancel')}
            variant="plain"
            onPress={onCancel}
          />
        )
      }>
      <Headline title={title} message={t('backup.keepOpen')} />
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}>
          <View style={[styles.fill, {width: `${percentage}%`}]} />
        </View>
      </View>
    </JobPage>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  track: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: {height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.accent},
}));
