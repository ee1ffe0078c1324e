import { Dimensions } from 'react-native';
import { LIMITED_FONT_SCALE } from '../libs/styles/typography';

/** Reports the size of the phone frame and `fontScale` to the app, and scales text through preview.css. */
export function simulateWindowMetrics(fontScale: number): void {
  const { style } = document.documentElement;
  style.setProperty('--font-scale', String(fontScale));
  style.setProperty(
    '--limited-font-scale',
    String(Math.min(fontScale, LIMITED_FONT_SCALE)),
  );

  function overrideMetrics(): void {
    const { clientWidth: width, clientHeight: height } = document.body;
    Object.assign(Dimensions.get('window'), { width, height, fontScale });
  }
  overrideMetrics();
  Dimensions.addEventListener('change', overrideMetrics);
}
