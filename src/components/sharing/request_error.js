import {StyleSheet} from 'react-native';
import {RADIUS} from '../../theme';
import {Banner} from '../controls/banner';

/** Shows `message`, if there is one, beside the button whose request failed. */
export function RequestError({message}) {
  return message ? (
    <Banner isError message={message} style={styles.banner} />
  ) : null;
}

const styles = StyleSheet.create({banner: {borderRadius: RADIUS.md}});
