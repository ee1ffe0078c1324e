import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { AppText } from '../../../libs/components/AppText';
import { RoseWindow } from '../../../libs/components/RoseWindow';
import { Touchable } from '../../../libs/components/Touchable';
import { useAnnouncement } from '../../../libs/components/useAnnouncement';
import { useIsMotionReduced } from '../../../libs/providers/ReduceMotionProvider';
import { useServices } from '../../../libs/providers/ServicesProvider';
import { useTheme } from '../../../libs/providers/ThemeProvider';
import { GOLD, RESET_COLORS } from '../../../libs/styles/colors';
import { RADIUS } from '../../../libs/styles/layout';
import { type BreathPhase, PHASE_DURATIONS_MS } from './useBreathing';

/** The diameter of the center disc, as a fraction of the rose window's. */
const DISC_SCALE = 0.6;

interface BreathingGuideProps {
  phase: BreathPhase;
  onRestart: () => void;
}

/** Marks each phase with a label, a haptic, an announcement and, unless motion is reduced, a growing or shrinking circle. */
export function BreathingGuide({
  phase,
  onRestart,
}: BreathingGuideProps): ReactNode {
  const { t } = useTranslation('reset');
  const { haptics } = useServices();
  const { isCompact, isLargeText } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(DISC_SCALE));
  const label = t(`phase.${phase}`);

  useAnnouncement(label);
  useEffect(() => {
    haptics.triggerLightImpact();
  }, [haptics, phase]);

  useEffect(() => {
    if (phase === 'finished' || isMotionReduced) {
      return;
    }
    const animation = Animated.timing(scale, {
      toValue: phase === 'inhale' ? 0.98 : DISC_SCALE,
      duration: PHASE_DURATIONS_MS[phase],
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scale, phase, isMotionReduced]);

  return (
    <View style={styles.container}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.circle,
          styles.halo,
          { transform: [{ scale }] },
        ]}
      />
      <RoseWindow
        size={isCompact && !isLargeText ? 190 : 250}
        color={GOLD}
        style={phase !== 'finished' && styles.dimmedMark}
      />
      <View style={[StyleSheet.absoluteFill, styles.circle, styles.disc]} />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText variant="serifHeading" isScaleLimited>
          {label}
        </AppText>
        {phase === 'finished' && (
          <Touchable onPress={onRestart} style={styles.restart}>
            <AppText variant="tag" isScaleLimited style={styles.restartLabel}>
              {t('restart')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  circle: { borderRadius: RADIUS.pill, backgroundColor: RESET_COLORS.disc },
  halo: { opacity: 0.6 },
  disc: { transform: [{ scale: DISC_SCALE }] },
  dimmedMark: { opacity: 0.4 },
  center: { alignItems: 'center', justifyContent: 'center' },
  restart: { marginBottom: -24, paddingTop: 4 },
  restartLabel: { color: GOLD },
});
