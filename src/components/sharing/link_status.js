import {t} from '../../i18n';
import {useAnnouncement} from '../../utils/use_announcement';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {LoadingState} from '../controls/loading_state';
import {ScrollScreen} from '../controls/scroll_screen';
import {EggPicture} from '../garden/egg_picture';
import {describeError, getErrorHint, getErrorTitle} from './error_text';
import {LinkField} from './link_field';

const BAD_LINK_CODES = ['incomplete_link', 'wrong_key', 'not_found'];
const FINAL_CODES = ['gone', 'unsupported_content'];

function NextStep({code, onRetry}) {
  if (BAD_LINK_CODES.includes(code)) {
    return <LinkField />;
  }
  return FINAL_CODES.includes(code) ? null : (
    <Button label={t('common.retry')} onPress={onRetry} />
  );
}

/** Fills the screen while a link loads, or once it has failed with `error`. */
export function LinkStatus({kind, error, onRetry}) {
  useAnnouncement(describeError(error, kind));
  if (!error) {
    return <LoadingState />;
  }
  return (
    <ScrollScreen>
      <EmptyState
        picture={<EggPicture />}
        title={getErrorTitle(error.code, kind)}
        message={getErrorHint(error.code, kind)}>
        <NextStep code={error.code} onRetry={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}
