import { StyleSheet, View } from 'react-native';
import { StatusPill, type StatusPillProps } from '../text/StatusPill';

/** A pill under the subtitle of a row. */
export function RowTag(props: StatusPillProps) {
  return (
    <View style={styles.tag}>
      <StatusPill {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { marginTop: 4 },
});
