import {StyleSheet} from 'react-native';
import {AppText} from '../../components/controls/app_text';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {t} from '../../i18n';
import {BackupSection} from './BackupSection';
import {GardensSection} from './GardensSection';
import {NotesSection} from './NotesSection';
import {PermissionsSection} from './PermissionsSection';

export function SettingsScreen() {
  return (
    <ScrollScreen>
      <NotesSection />
      <GardensSection />
      <PermissionsSection />
      <BackupSection />
      <AppText variant="caption" color="textMuted" style={styles.privacy}>
        {t('common.privacy')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({privacy: {textAlign: 'center'}});
