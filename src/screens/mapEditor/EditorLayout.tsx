import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import type { ScreenHeaderProps } from '../../components/layout/ScreenHeader';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { CARD_GAP } from '../../theme/metrics';

interface EditorLayoutProps extends ScreenHeaderProps {
  /** The live readings, or the layer switch. */
  strip: ReactNode;
  grid: ReactNode;
  controls: ReactNode;
}

/** In landscape the strip joins the header and the controls move aside, to leave room for rows. */
export function EditorLayout({
  strip,
  grid,
  controls,
  headerRight,
  ...headerProps
}: EditorLayoutProps) {
  const isLandscape = useIsLandscape();
  return (
    <Screen
      {...headerProps}
      isScrollable={false}
      headerRight={
        <>
          {isLandscape && <View style={styles.headerStrip}>{strip}</View>}
          {headerRight}
        </>
      }
    >
      {!isLandscape && strip}
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        {grid}
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.controls, isLandscape && styles.sideControls]}
          contentContainerStyle={styles.controlsContent}
        >
          {controls}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerStrip: { width: 320 },
  // The RPM labels are centred in their touch targets, which already leaves a gap above them.
  body: { flex: 1, marginTop: -8, paddingBottom: CARD_GAP, gap: CARD_GAP },
  landscapeBody: { flexDirection: 'row' },
  controls: { flexGrow: 0 },
  sideControls: { width: 210 },
  controlsContent: { flexGrow: 1, justifyContent: 'flex-end', gap: CARD_GAP },
});
