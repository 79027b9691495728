import type {Locale} from '@townbell/domain/municipality/locale';

const NO_BREAK_SPACE = '\u00A0';

/** Constructing a NumberFormat is slow on Hermes. */
const numberFormats = new Map<string, Intl.NumberFormat>();

export function createNumberFormatter(locale: Locale) {
  function formatNumber(value: number, maximumFractionDigits = 0): string {
    const key = `${locale} ${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(locale, {maximumFractionDigits});
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  function formatQuantity(value: number, unit: string, fractionDigits = 0) {
    return formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;
  }

  const formatMeters = (lengthM: number) => formatQuantity(lengthM, 'm');
  const formatKilometers = (lengthKm: number) =>
    formatQuantity(lengthKm, 'km', 1);

  /** Rounds to what a phone's position supports: 5 m below 100 m, 10 m below 1 km, and 100 m above. */
  function formatDistance(distanceM: number): string {
    const stepM = distanceM < 100 ? 5 : 10;
    const roundedM = Math.round(distanceM / stepM) * stepM;
    return roundedM < 1000
      ? formatMeters(roundedM)
      : formatKilometers(distanceM / 1000);
  }

  function formatByteSize(byteCount: number): string {
    const kilobyteCount = Math.ceil(byteCount / 1000);
    if (kilobyteCount < 1000) return formatQuantity(kilobyteCount, 'kB');
    if (byteCount < 1e9) return formatQuantity(byteCount / 1e6, 'MB', 1);
    return formatQuantity(byteCount / 1e9, 'GB', 1);
  }

  return {
    formatNumber,
    formatMeters,
    formatKilometers,
    formatDistance,
    formatByteSize,
  };
}
