import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCoordinates} from '../../domain/coordinates';
import {t} from '../../i18n';
import {useServices} from '../../stores/context';
import {SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';

function getCaption(status, position) {
  if (status === 'locating') {
    return t('reminders.place.locating');
  }
  return position
    ? t('reminders.place.found', {coordinates: formatCoordinates(position)})
    : t('reminders.place.positionHint');
}

/**
 * Takes coordinates or a map link, or fills in the current location, and calls
 * `onChange({text, isCurrentLocation})`. `position` is what `text` parses to.
 */
export function PositionField({
  text,
  position,
  error,
  locatesOnMount,
  onChange,
}) {
  const {location} = useServices();
  const [status, setStatus] = useState('idle');
  const [fixCount, setFixCount] = useState(0);
  // Typing drops the request, so that a late fix cannot replace the text.
  const requestRef = useRef(null);

  const fillCurrentLocation = useCallback(async () => {
    setStatus('locating');
    const request = location.getCurrentPosition().catch(() => null);
    requestRef.current = request;
    const currentPosition = await request;
    if (requestRef.current !== request) {
      return;
    }
    setStatus(currentPosition ? 'idle' : 'failed');
    if (currentPosition) {
      onChange({
        text: formatCoordinates(currentPosition),
        isCurrentLocation: true,
      });
      setFixCount(count => count + 1);
    }
  }, [location, onChange]);

  useEffect(() => {
    if (locatesOnMount) {
      fillCurrentLocation();
    }
  }, [fillCurrentLocation, locatesOnMount]);

  function changeText(newText) {
    requestRef.current = null;
    setStatus('idle');
    onChange({text: newText, isCurrentLocation: false});
  }

  const errorsByStatus = {
    idle: error,
    locating: null,
    failed: t('reminders.place.errors.noFix'),
  };

  return (
    <View style={styles.field}>
      <TextField
        key={fixCount}
        label={t('reminders.place.position')}
        initialText={text}
        placeholder="35.6812, 139.7671"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        error={errorsByStatus[status]}
        onChangeText={changeText}
      />
      <AppText variant="caption" color={position ? 'success' : 'textMuted'}>
        {getCaption(status, position)}
      </AppText>
      <Button
        label={t('reminders.place.useCurrent')}
        icon={LocateFixed}
        variant="secondary"
        isBusy={status === 'locating'}
        onPress={fillCurrentLocation}
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.sm}});
