import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {EggPicture} from '../../components/garden/egg_picture';
import {t} from '../../i18n';
import {createStylesHook} from '../../theme';

export function ErrorScreen({title, message, onRetry}) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState picture={<EggPicture />} title={title} message={message}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.groupedBackground},
  content: {flexGrow: 1},
}));
