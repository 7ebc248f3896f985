import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useCallback, useState} from 'react';
import {Pressable, View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, FLOATING_SHADOW, RADIUS, SPACING} from '../../theme';
import {useBackHandler} from '../../utils/use_back_handler';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {EggPicture} from './egg_picture';

export const NEW_NOTE_BUTTON_SIZE = 58;

const NOTE_KINDS = ['text', 'list'];

/** The floating "+", which offers Text or List over the whole screen. */
export function NewNoteButton({onSelectKind}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeChoices = useCallback(() => setIsOpen(false), []);
  useBackHandler(isOpen ? closeChoices : null);

  function selectKind(kind) {
    closeChoices();
    onSelectKind(kind);
  }

  return (
    <View style={styles.layer}>
      {isOpen && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.scrim}
          onPress={closeChoices}
        />
      )}
      {isOpen &&
        NOTE_KINDS.map(kind => (
          <Touchable
            key={kind}
            style={styles.choice}
            onPress={() => selectKind(kind)}>
            <View style={styles.egg}>
              <EggPicture kind={kind} size={56} />
            </View>
            <AppText variant="bodyStrong">{t(`garden.kinds.${kind}`)}</AppText>
          </Touchable>
        ))}
      <IconButton
        icon={isOpen ? X : Plus}
        size={28}
        color="onAccent"
        label={t(isOpen ? 'common.close' : 'garden.addNote')}
        style={styles.button}
        onPress={() => setIsOpen(!isOpen)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  choice: {
    minWidth: 164,
    minHeight: NEW_NOTE_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  egg: {marginTop: -14},
  button: {
    width: NEW_NOTE_BUTTON_SIZE,
    height: NEW_NOTE_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
