import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { CARRY_OVER_SLOT_LIMIT } from '../../server/src/carry-over/carryOverLimit';
import { formatClockTime } from '../../src/core/format/formatDuration';
import { darkColors, lightColors, type ThemeColors } from '../../src/theme/colors';
import { OFFERS } from './offers';

function formatCssVariables(colors: ThemeColors): string {
  return Object.entries(colors)
    .map(([token, color]) => `--${token}: ${color};`)
    .join(' ');
}

/** Available in every template. */
export const VIEW_HELPERS = {
  offers: OFFERS,
  themeLabels: { tv: 'TV', ad: 'Ad', film: 'Film', anime: 'Anime' },
  slotLimit: CARRY_OVER_SLOT_LIMIT,
  lightCssVariables: formatCssVariables(lightColors),
  darkCssVariables: formatCssVariables(darkColors),
  formatClockTime,
  formatDate: (isoDate: string) => format(parseISO(isoDate), 'd MMM yyyy'),
  formatYen: (amountYen: number) => `¥${amountYen.toLocaleString('en')}`,
};
