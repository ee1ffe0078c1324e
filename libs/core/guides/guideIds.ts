export const ROSARY_GUIDE_ID = 'rosary';
export const TEMPER_GUIDE_ID = 'after-losing-your-temper';
