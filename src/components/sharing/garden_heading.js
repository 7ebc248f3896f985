import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {formatDateTime} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {describeCountdown} from './garden_text';

/** A garden's question and closing time. */
export const GardenHeading = observer(function GardenHeading({garden}) {
  const {sharingStore} = useStore();
  const isStale = garden.isGone || sharingStore.syncErrors.has(garden.id);
  return (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading" selectable>
        {garden.survey.question}
      </AppText>
      {!sharingStore.isClosed(garden) && (
        <AppText variant="caption" color="textMuted">
          {t('sharing.garden.closes', {
            time: formatDateTime(garden.expiresAt),
            countdown: describeCountdown(garden, sharingStore),
          })}
        </AppText>
      )}
      {isStale && garden.role === 'creator' && (
        <AppText variant="caption" color="textMuted">
          {t('sharing.garden.lastSync', {
            time: formatDateTime(garden.lastSync),
          })}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({heading: {gap: SPACING.xs}});
