import type {
  DocumentPicker,
  Photo,
  PhotoService,
} from '../../../app/platform/integrations';
import type {TemporaryFile} from '../../../app/platform/storage';

function pickFiles(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

function toTemporaryFile(file: File): TemporaryFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

async function toPhoto(file: File): Promise<Photo> {
  const {width, height} = await createImageBitmap(file);
  return {...toTemporaryFile(file), width, height};
}

/** The camera and the gallery are both the browser's file dialog. */
export const browserPhotos: PhotoService = {
  async pickPhotos(source, maxCount) {
    const files = await pickFiles({
      accept: 'image/*',
      multiple: source === 'gallery' && maxCount > 1,
    });
    return Promise.all(files.slice(0, maxCount).map(toPhoto));
  },
  async encodeJpeg(uri, {maxSidePx, quality}) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(
      1,
      maxSidePx / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return toPhoto(
      new File([jpeg], `${crypto.randomUUID()}.jpg`, {type: jpeg.type}),
    );
  },
};

export const browserDocuments: DocumentPicker = {
  async pickDocument() {
    const [file] = await pickFiles({});
    return file ? toTemporaryFile(file) : null;
  },
};
