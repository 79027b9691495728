import {useEffect, useRef} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {SessionKind} from '../../../auth/sessionSlice';
import {Field} from '../../../ui/forms/Field';
import {type ControlledFieldProps, useField} from '../../../ui/forms/useField';
import {PhotoTiles} from '../../../ui/images/PhotoTiles';
import {usePhotoPicker} from '../../../ui/images/usePhotoPicker';
import {showToast} from '../../../ui/showToast';
import {getStringValues} from '../getStringValues';
import {useImageUpload} from './useImageUpload';

interface ImageFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  kind: SessionKind;
  maxCount?: number;
}

/** Edits one media URL or null, or a list of up to `maxCount` when the form's value is an array. */
export function ImageField<Values extends FieldValues, Output>({
  kind,
  maxCount = 1,
  ...props
}: ImageFieldProps<Values, Output>) {
  const {t} = useTranslation();
  const {value, onChange, fieldProps} = useField(props);
  const pickPhotos = usePhotoPicker();
  const mediaUrls = getStringValues(value);

  // An upload outlives the render that started it, and the user can remove images meanwhile.
  const mediaUrlsRef = useRef(mediaUrls);
  useEffect(() => {
    mediaUrlsRef.current = getStringValues(value);
  }, [value]);

  function setMediaUrls(nextUrls: string[]) {
    mediaUrlsRef.current = nextUrls;
    onChange(Array.isArray(value) ? nextUrls : (nextUrls[0] ?? null));
  }

  function moveToStart(movedIndex: number) {
    setMediaUrls([
      ...mediaUrls.filter((_url, index) => index === movedIndex),
      ...mediaUrls.filter((_url, index) => index !== movedIndex),
    ]);
    showToast(t('portal.images.movedToStart'), 'info');
  }

  const upload = useImageUpload({
    kind,
    imageKind: 'photo',
    pickPhotos: () => pickPhotos(maxCount - mediaUrls.length),
    onUploaded: mediaUrl => setMediaUrls([...mediaUrlsRef.current, mediaUrl]),
  });

  return (
    <Field
      {...fieldProps}
      errorMessage={upload.errorMessage ?? fieldProps.errorMessage}>
      <PhotoTiles
        images={mediaUrls}
        maxCount={maxCount}
        isAdding={upload.isUploading}
        onAdd={upload.addImages}
        onMoveToStart={moveToStart}
        onRemove={removedIndex =>
          setMediaUrls(
            mediaUrls.filter((_url, index) => index !== removedIndex),
          )
        }
      />
    </Field>
  );
}
