import type {Coordinates} from '@townbell/domain/geo/coordinates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useMunicipality} from '../../services/content/useMunicipality';
import {Button} from '../Button';
import {FloatingPill} from '../FloatingPill';
import {Field} from '../forms/Field';
import {BottomSheet} from '../sheets/BottomSheet';
import {LocatorFailureBanner} from './LocatorFailureBanner';
import {MapPreview} from './MapPreview';
import {PinPicker} from './PinPicker';
import {usePinDescription} from './usePinDescription';
import {usePinLocator} from './usePinLocator';

interface PinFieldProps {
  label: string;
  value: Coordinates | null;
  onChange: (pin: Coordinates) => void;
  errorMessage?: string;
}

/** Reads the device's position only when the user asks for it. A pin outside the municipality shows its error at once. */
export function PinField({
  label,
  value,
  onChange,
  errorMessage,
}: PinFieldProps) {
  const {t} = useTranslation();
  const municipality = useMunicipality();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const locator = usePinLocator(onChange);
  const {description, isOutside} = usePinDescription(value);
  if (!municipality) return null;

  function confirmPin(pin: Coordinates) {
    setIsPickerOpen(false);
    locator.cancel();
    onChange(pin);
  }

  return (
    <Field
      label={label}
      hint={description ?? undefined}
      errorMessage={
        isOutside ? t('errors.field.outside_municipality') : errorMessage
      }>
      <MapPreview
        center={value ?? municipality.center}
        icon={value ? undefined : null}
        accessibilityLabel={t(value ? 'pin.preview' : 'pin.emptyPreview')}
        action={
          <FloatingPill
            label={t(value ? 'pin.movePin' : 'pin.setPin')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {!value && (
        <Button
          variant="tinted"
          icon="locate"
          label={t('pin.useMyLocation')}
          isPending={locator.isLocating}
          onPress={locator.locate}
        />
      )}
      {!value && locator.failure && (
        <LocatorFailureBanner failure={locator.failure} />
      )}
      <BottomSheet
        isFullHeight
        isVisible={isPickerOpen}
        title={t('pin.title')}
        onClose={() => setIsPickerOpen(false)}>
        <PinPicker
          initialPin={isOutside ? null : value}
          municipality={municipality}
          onConfirm={confirmPin}
        />
      </BottomSheet>
    </Field>
  );
}
