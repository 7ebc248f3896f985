import CircleCheck from 'lucide-react-native/icons/circle-check';
import {observer} from 'mobx-react';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {createStylesHook, RADIUS} from '../../../theme';
import {AppText} from '../../controls/app_text';
import {Banner} from '../../controls/banner';
import {Button} from '../../controls/button';
import {ScrollScreen} from '../../controls/scroll_screen';
import {CreatureCard} from '../creature_card';
import {getErrorHint} from '../error_text';
import {GardenHeading} from '../garden_heading';
import {describeAnswer} from '../garden_text';
import {AnswerForm} from './answer_form';

const SentAnswer = observer(function SentAnswer({garden, answer}) {
  const styles = useStyles();
  const {sharingStore} = useStore();
  const group = garden.survey.isFamilyList ? 'family' : 'answer';
  return (
    <>
      <Banner
        icon={CircleCheck}
        message={t(`sharing.${group}.sent`)}
        style={styles.confirmation}
      />
      <CreatureCard
        appearance={answer.appearance}
        title={answer.name}
        text={describeAnswer(garden.survey, answer)}
      />
      <Button
        label={t(`sharing.${group}.change`)}
        variant="secondary"
        disabled={!sharingStore.canAnswer(garden)}
        onPress={() => sharingStore.editDraft(garden.id, {})}
      />
    </>
  );
});

/** The question, and the user's own answer or the form for it. */
export const AnswerView = observer(function AnswerView({garden}) {
  const styles = useStyles();
  const {sharingStore} = useStore();
  const {draft, sentAnswer} = sharingStore.getOwnAnswer(garden.id);
  const isSent = sentAnswer !== null && draft === null;
  const hasForm = !isSent && (draft !== null || !sharingStore.isClosed(garden));
  return (
    // The key scrolls back to the top when the form gives way to its result.
    <ScrollScreen key={isSent}>
      <GardenHeading garden={garden} />
      {isSent && <SentAnswer garden={garden} answer={sentAnswer} />}
      {hasForm && <AnswerForm garden={garden} />}
      {!isSent && !hasForm && (
        <AppText color="textMuted">{getErrorHint('gone')}</AppText>
      )}
      {garden.role === 'invitee' && (isSent || hasForm) && (
        <AppText variant="caption" color="textMuted" style={styles.privacy}>
          {t('sharing.answer.privacy')}
        </AppText>
      )}
    </ScrollScreen>
  );
});

const useStyles = createStylesHook(colors => ({
  confirmation: {borderRadius: RADIUS.md, backgroundColor: colors.successSoft},
  privacy: {textAlign: 'center'},
}));
