import {StyleSheet} from 'react-native';
import {RADIUS} from '../../theme';
import {Banner} from '../controls/banner';

/** A Banner in the shape of the sections around it. */
export function Notice(props) {
  return <Banner style={styles.notice} {...props} />;
}

const styles = StyleSheet.create({notice: {borderRadius: RADIUS.md}});
