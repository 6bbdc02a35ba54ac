import {usesMetricSystem} from 'react-native-localize';
import {formatNumber, i18n} from '../../i18n';

const METRIC = {metres: 1000, distance: 'km', speed: 'kmh'};
const IMPERIAL = {metres: 1609.344, distance: 'mi', speed: 'mph'};

const units = () => (usesMetricSystem() ? METRIC : IMPERIAL);
const decimals = count => ({
  minimumFractionDigits: count,
  maximumFractionDigits: count,
});
const twoDigits = number => String(Math.floor(number)).padStart(2, '0');

// Each gives the `value` and `unit` of a Figure.

export function distanceFigure(metres) {
  const distance = metres / units().metres;
  return {
    value: formatNumber(distance, decimals(distance < 100 ? 2 : 0)),
    unit: i18n.t(`rides.units.${units().distance}`),
  };
}

export const speedFigure = metresASecond => ({
  value: formatNumber((metresASecond * 3600) / units().metres, decimals(1)),
  unit: i18n.t(`rides.units.${units().speed}`),
});

export const averageSpeedFigure = ({distanceM, movingSec}) =>
  speedFigure(movingSec > 0 ? distanceM / movingSec : 0);

/** "07:05", then "1:07:05". */
export function timeFigure(seconds) {
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return {value: hours > 0 ? `${hours}:${rest}` : rest};
}

export const hoursFigure = seconds => ({
  value: formatNumber(seconds / 3600, decimals(1)),
  unit: i18n.t('rides.units.hours'),
});
